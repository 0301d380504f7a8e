import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { Call, CallOptions, ServerFile } from '@/api/calls';
import { isRefusal } from '@/api/refusal';
import { useOnline } from '@/hooks/useOnline';
import { shareCsv } from '@/services/share-file';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MenuSheet } from './sheets/MenuSheet';
import { showToast } from './Toast';

// The file is held in memory until it is whole, and an unfiltered list can run to gigabytes.
const LARGEST_MB = Platform.OS === 'web' ? 500 : 50;

export interface CsvOffer {
  title: string;
  hint?: string;
  disabled?: boolean;
  make(options: CallOptions): Promise<{ name: string; content: string | ArrayBuffer }>;
}

/** Shares a CSV file on a phone and saves it in a browser. Of several, it asks which. */
export function ShareCsvButton({ offers }: { offers: CsvOffer[] }) {
  const { t } = useTranslation();
  const [state, setState] = useState<'idle' | 'choosing' | 'busy'>('idle');
  const underWay = useRef<AbortController>(null);
  // A share sheet must not open over another screen, or after signing out.
  useEffect(() => () => underWay.current?.abort(), []);

  async function share({ make }: CsvOffer): Promise<void> {
    if (underWay.current) return;
    const download = (underWay.current = new AbortController());
    const { signal } = download;
    const onDownloadProgress = ({ loaded }: { loaded: number }): void => {
      if (loaded <= LARGEST_MB * 1e6 || signal.aborted) return;
      download.abort();
      showToast(t('kit.csv.tooLarge', { size: LARGEST_MB }), 'error');
    };
    setState('busy');
    try {
      // Each try is a whole export, with an audit entry of its own.
      const { name, content } = await make({ signal, retries: 0, onDownloadProgress });
      await shareCsv(name, content);
    } catch (error) {
      if (!signal.aborted) showToast(isRefusal(error) ? error.message : t('kit.csv.failed'), 'error');
    }
    underWay.current = null;
    setState('idle');
  }

  if (state === 'busy') {
    return (
      <View className="h-12 w-12 items-center justify-center">
        <Icon name="hourglass-outline" />
      </View>
    );
  }
  const [first, second] = offers;
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('kit.csv.share')}
        disabled={offers.every(({ disabled }) => disabled)}
        onPress={() => (first && !second ? void share(first) : setState('choosing'))}
      />
      {state === 'choosing' && (
        <MenuSheet
          title={t('kit.csv.share')}
          items={offers.map((offer) => ({
            ...offer,
            icon: 'document-text-outline',
            onPress: () => void share(offer),
          }))}
          onClose={() => setState('idle')}
        />
      )}
    </>
  );
}

interface ExportButtonProps<Input> {
  /** A CSV endpoint, and the filters of the list on screen. */
  call: Call<Input, ServerFile>;
  input: NoInfer<Input>;
  disabled?: boolean;
}

/** For a list's app bar: every matching row, in a file that the server makes and names. */
export function ExportButton<Input>({ call, input, disabled }: ExportButtonProps<Input>) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const make: CsvOffer['make'] = (options) => call(input, options);
  return <ShareCsvButton offers={[{ title: t('kit.csv.share'), disabled: disabled || !isOnline, make }]} />;
}
