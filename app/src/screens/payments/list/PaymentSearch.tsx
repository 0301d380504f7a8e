import { maskCardNumbers, MAX_PAYMENT_SEARCH_LENGTH, mayHoldCardNumber } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, SearchField } from '@/components';

/** The one box. Of a card number, only the last four digits get out of it, to the link, the cache or the server. */
export function PaymentSearch({ q, onSearch }: { q: string | undefined; onSearch(q?: string): void }) {
  const { t } = useTranslation();
  const [held, hold] = useState<{ text: string; over: string | undefined }>();
  if (held && held.over !== q) hold(undefined);

  const search = (text: string): void => {
    hold(undefined);
    onSearch(text || undefined);
  };
  const searchUnlessCard = (typed: string): void => {
    const text = maskCardNumbers(typed);
    if (mayHoldCardNumber(text)) hold({ text, over: q });
    else search(text);
  };

  return (
    <View className="gap-2 px-4 pb-1">
      <SearchField
        label={t('payments.search')}
        value={q}
        maxLength={MAX_PAYMENT_SEARCH_LENGTH}
        onSearch={searchUnlessCard}
      />
      {held && (
        <Banner
          icon="lock-closed"
          message={t('payments.cardHeld')}
          action={
            <Button
              compact
              variant="outlined"
              label={t('payments.notACard')}
              onPress={() => search(held.text)}
            />
          }
        />
      )}
    </View>
  );
}
