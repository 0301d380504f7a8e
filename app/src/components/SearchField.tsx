import { MAX_SEARCH_LENGTH } from '@payments-admin/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const DEBOUNCE_MS = 300;

interface SearchFieldProps extends Omit<InputProps, 'value' | 'onChangeText'> {
  /** Also its placeholder. */
  label: string;
  /** The search in force. Changing it from outside replaces the text. */
  value?: string;
  onSearch(text: string): void;
  delayMs?: number;
}

/** Owns its text, so typing redraws nothing else until the typist pauses. */
export function SearchField({
  label,
  value = '',
  onSearch,
  delayMs = DEBOUNCE_MS,
  onSubmitEditing,
  ...props
}: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const [sent, setSent] = useState(value);
  const [given, setGiven] = useState(value);

  if (value !== given) {
    setGiven(value);
    setSent(value);
    if (value !== sent) setText(value);
  }

  const send = (typed: string): void => {
    setSent(typed.trim());
    onSearch(typed.trim());
  };
  const sendAfterPause = useEffectEvent(send);

  useEffect(() => {
    if (text.trim() === sent) return;
    const timer = setTimeout(() => sendAfterPause(text), delayMs);
    return () => clearTimeout(timer);
  }, [text, sent, delayMs]);

  const clear = (): void => {
    setText('');
    send('');
  };

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={setText}
      onSubmitEditing={(event) => {
        send(text);
        onSubmitEditing?.(event);
      }}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" size={18} />}
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="muted"
            label={t('kit.clearSearch')}
            onPress={clear}
          />
        )
      }
      {...props}
    />
  );
}
