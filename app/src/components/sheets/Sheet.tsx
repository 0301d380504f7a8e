import noop from 'lodash/noop';
import { createContext, type ReactNode, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { classes } from '@/lib/classes';
import { useIsLocked } from '@/stores/lock';
import { useColors } from '@/theme';
import { Button } from '../Button';
import { Concealed } from '../Concealed';
import { IconButton } from '../IconButton';
import { KeyboardAvoidingView } from '../keyboard';
import { Text } from '../Text';
import { SheetBody } from './SheetBody';

// The library passes these on to React Native's modal, though its types lack the second.
const EDGE_TO_EDGE = { statusBarTranslucent: true, navigationBarTranslucent: true };

// On iOS the library's own event comes while the modal is still up, when another could not be presented.
const GONE_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

// On a phone on its side, a pinned title and footer would take all the room that the keyboard leaves.
const PINNED_FROM = 480;

export interface SheetControl {
  isOpen: boolean;
  /** Slides the sheet away, then calls `onClose`. */
  close(): void;
  onClosed(): void;
}

/**
 * A sheet opens by being mounted, so each opening starts fresh: `{isOpen && <MySheet onClose={…} />}`.
 * `onClose` comes once it has gone, which is when iOS can present another.
 */
export function useSheet(onClose: () => void): SheetControl {
  const [isOpen, setOpen] = useState(true);
  return {
    isOpen,
    close() {
      Keyboard.dismiss();
      setOpen(false);
    },
    onClosed: onClose,
  };
}

export interface SheetProps {
  control: SheetControl;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Pinned under the body: usually a `ButtonRow`. */
  footer?: ReactNode;
  /** It holds typed text, so dismissing it asks first. */
  dirty?: boolean;
  /** A request is in flight, so it cannot be dismissed. */
  busy?: boolean;
  /** A body of fixed height without padding or scrolling, for a list that brings its own. */
  tall?: boolean;
}

/** Buttons of equal width: give each `className="flex-1"`. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View className="flex-row gap-3">{children}</View>
);

type Leave = (goOn?: () => void) => void;
const LeaveContext = createContext<Leave>(noop);

/** For a sheet's footer. It asks before typed text is lost, and calls `goOn` once the sheet has gone. */
export const useLeaveSheet = (): Leave => useContext(LeaveContext);

export function CancelButton() {
  const { t } = useTranslation();
  const leave = useLeaveSheet();
  return <Button variant="outlined" label={t('kit.cancel')} onPress={() => leave()} className="flex-1" />;
}

function DiscardQuestion({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert" variant="strong" className="text-center">
        {t('kit.discard.question')}
      </Text>
      <ButtonRow>
        <Button variant="outlined" label={t('kit.discard.keep')} onPress={onKeep} className="flex-1" />
        <Button
          variant="dangerTonal"
          label={t('kit.discard.confirm')}
          onPress={onDiscard}
          className="flex-1"
        />
      </ButtonRow>
    </>
  );
}

/** Rises from the bottom of a phone; a centred dialog on a tablet. */
export function Sheet({ control, title, subtitle, children, footer, dirty, busy, tall }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isTablet } = useLayout();
  const isLocked = useIsLocked();
  const [isAsking, setAsking] = useState(false);

  const afterLeaving = useRef<() => void>(undefined);

  const leave: Leave = (goOn) => {
    if (busy || isLocked) return;
    afterLeaving.current = goOn;
    if (dirty) setAsking(true);
    else control.close();
  };
  const dismiss = (): void => leave();
  const stay = (): void => {
    afterLeaving.current = undefined;
    setAsking(false);
  };
  const onGone = (): void => {
    control.onClosed();
    afterLeaving.current?.();
  };
  const shownFooter = isAsking ? <DiscardQuestion onKeep={stay} onDiscard={control.close} /> : footer;

  const heading = (
    <View className="flex-row items-start gap-2 pb-2 pl-5 pr-3 pt-1">
      <View className="flex-1 gap-0.5 pt-2.5">
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton filled icon="close" size={18} label={t('kit.close')} disabled={busy} onPress={dismiss} />
    </View>
  );
  const footing = shownFooter && (
    <View className="gap-3 border-t border-line px-5 py-3">
      <LeaveContext value={leave}>{shownFooter}</LeaveContext>
    </View>
  );
  const scrollsWhole = !tall && !isTablet && width > height && height < PINNED_FROM;
  const pinsFooter = !scrollsWhole || isAsking;

  return (
    <Modal
      isVisible={control.isOpen}
      {...{ [GONE_EVENT]: onGone }}
      onBackdropPress={dismiss}
      onBackButtonPress={dismiss}
      animationIn={isTablet ? 'fadeIn' : 'slideInUp'}
      animationOut={isTablet ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={220}
      animationOutTiming={160}
      backdropTransitionOutTiming={160}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      useNativeDriver={Platform.OS !== 'web'}
      deviceWidth={width}
      deviceHeight={height}
      {...EDGE_TO_EDGE}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={Platform.OS === 'web' ? title : undefined}
      style={{ margin: 0 }}
    >
      <Concealed>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: isTablet ? 'center' : 'flex-end', paddingTop: insets.top + 16 }}
        >
          <View
            onAccessibilityEscape={dismiss}
            className={classes(
              'w-full shrink self-center overflow-hidden bg-card',
              isTablet ? 'mb-4 max-w-[520px] rounded-[28px] pt-3' : 'max-w-[640px] rounded-t-[28px]',
              tall && 'h-[640px]',
            )}
            style={{ paddingBottom: isTablet ? 8 : insets.bottom }}
          >
            {!isTablet && <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-outline" />}
            {!scrollsWhole && heading}
            {tall ? (
              <View className="flex-1">{children}</View>
            ) : (
              <SheetBody above={scrollsWhole && heading} below={!pinsFooter && footing}>
                {children}
              </SheetBody>
            )}
            {pinsFooter && footing}
          </View>
        </KeyboardAvoidingView>
      </Concealed>
    </Modal>
  );
}
