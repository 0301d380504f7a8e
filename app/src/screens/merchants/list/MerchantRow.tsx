import {
  countryName,
  type FoundMerchant,
  type SearchMatch,
  type TypedSearch,
} from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { Avatar, Highlighted, MatchReason, MerchantStatusPill, RowCard, Text } from '@/components';
import { dotted } from '@/lib/text';

const MATCHED_LINES: Partial<Record<SearchMatch['field'], 'title' | 'meta'>> = {
  tradingName: 'title',
  legalName: 'meta',
};

interface MerchantRowProps {
  merchant: FoundMerchant;
  typed: TypedSearch | undefined;
  selected: boolean;
  pointed: boolean;
  onOpen(merchant: FoundMerchant): void;
}

export function MerchantRow({ merchant, typed, selected, pointed, onOpen }: MerchantRowProps) {
  const { t } = useTranslation();
  return (
    <RowCard
      leading={<Avatar name={merchant.tradingName} />}
      title={<Highlighted text={merchant.tradingName} typed={typed} />}
      badge={<MerchantStatusPill status={merchant.status} />}
      meta={<Highlighted text={merchant.legalName} typed={typed} />}
      inFull={merchant.match && MATCHED_LINES[merchant.match.field]}
      selected={selected}
      pointed={pointed}
      onPress={() => onOpen(merchant)}
    >
      <Text variant="caption">
        {dotted(countryName(merchant.country), t(`search.kyc.${merchant.kycStatus}`), merchant.planName)}
      </Text>
      <MatchReason match={merchant.match} typed={typed} />
    </RowCard>
  );
}
