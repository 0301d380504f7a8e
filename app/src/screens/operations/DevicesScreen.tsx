import type { Device, MerchantOption } from '@payments-admin/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { devicesApi } from '@/api/operations/operations.api';
import { Chip, Fact, Hero, MerchantPickerSheet, RowGroup, StatusPill } from '@/components';
import { useDeviceCounts } from '@/hooks/useDeviceCounts';
import { formatAgo, formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { MerchantFact, type RecordProps, RecordsScreen, useLinkParams } from '../records';

const pill = ({ online }: Device) => (
  <StatusPill
    label={t(online ? 'operations.devices.online' : 'operations.devices.offline')}
    tone={online ? 'success' : 'neutral'}
  />
);

const DeviceFacts = ({ record: device }: RecordProps<Device>) => (
  <>
    <Hero
      label={t('operations.devices.seen', { ago: formatAgo(device.lastSeenAt) })}
      title={device.serial}
      badge={pill(device)}
    />
    <RowGroup>
      <MerchantFact record={device} />
      <Fact label={t('operations.devices.lastSeen')} value={formatDateTime(device.lastSeenAt)} />
      <Fact copyable label={t('operations.devices.serial')} value={device.serial} />
    </RowGroup>
  </>
);

function MerchantChip() {
  const [{ merchantId }, setParams] = useLinkParams();
  const [isChoosing, setChoosing] = useState(false);
  const [picked, setPicked] = useState<MerchantOption>();
  return (
    <>
      {merchantId ? (
        <Chip
          removable
          label={picked?.name ?? t('kit.merchant')}
          onPress={() => setParams({ merchantId: undefined })}
        />
      ) : (
        <Chip opens label={t('kit.merchant')} onPress={() => setChoosing(true)} />
      )}
      {isChoosing && (
        <MerchantPickerSheet
          onChoose={(merchant) => {
            setPicked(merchant);
            setParams({ merchantId: merchant.id });
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function DevicesScreen() {
  const [{ q, merchantId }] = useLinkParams();
  const counts = useDeviceCounts({ q, merchantId }).data;
  return (
    <RecordsScreen
      readOnly
      thing="device"
      icon="phone-portrait-outline"
      source={devicesApi}
      search={t('operations.devices.search')}
      extra={{ filters: { merchantId }, chip: <MerchantChip /> }}
      tabs={{
        param: 'online',
        options: [
          { value: 'true', label: t('operations.devices.online'), count: counts?.online },
          { value: 'false', label: t('operations.devices.offline'), count: counts?.offline },
        ],
      }}
      row={(device) => ({
        title: device.serial,
        meta: dotted(formatAgo(device.lastSeenAt), device.merchantName),
        badge: pill(device),
      })}
      Facts={DeviceFacts}
    />
  );
}
