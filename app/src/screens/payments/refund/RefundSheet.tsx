import { formatMoney } from '@payments-admin/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '@/api/refusal';
import {
  Banner,
  Button,
  type ButtonProps,
  ButtonRow,
  CancelButton,
  OfflineNote,
  Sheet,
  StepUp,
  useSheet,
} from '@/components';
import { useBalanceSeen } from '@/hooks/useBalanceSeen';
import { useIsSteady } from '@/hooks/useIsSteady';
import { type RefundDraft, useRefundFlow } from '@/hooks/useRefundFlow';
import { useUnsettledRefunds } from '@/hooks/useUnsettledRefunds';
import { dotted } from '@/lib/text';
import { BalanceChange } from './BalanceChange';
import { nameOutcome } from './outcomes';
import { RefundResult } from './RefundResult';

/** The payment whose refund sheet is open. The sheet speaks for its attempt, so no banner does, or cancels it. */
export const usePaymentInHand = create<{ transactionId?: string }>()(() => ({}));

/** The first step, where the admin says what to refund. */
interface Drafting {
  /** The payment's balance on the screen that opened the sheet. */
  refundableMinor: number;
  body: ReactNode;
  label: string;
  isDirty?: boolean;
  submit(start: (draft: RefundDraft) => void): void;
  /** Returns whether it showed the refusal at a field. */
  placeRefusal?(error: unknown): boolean;
}

interface RefundSheetProps {
  transactionId: string;
  title: string;
  merchantName: string;
  /** Without it the sheet only sees an unsettled attempt through. */
  drafting?: Drafting;
  /** Called once the sheet has gone. Left out where the payment is on screen already. */
  onViewPayment?(): void;
  onClose(): void;
}

/**
 * Every refund goes through here. So that none is made twice, a payment's unsettled attempt comes first, and nothing
 * is sent against a balance that the admin has not seen.
 */
export function RefundSheet({
  transactionId,
  title,
  merchantName,
  onViewPayment,
  onClose,
  ...props
}: RefundSheetProps) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<string>();
  const [isLeavingForPayment, setLeavingForPayment] = useState(false);
  const [unsettled] = useState(
    useUnsettledRefunds()?.find((attempt) => attempt.transactionId === transactionId),
  );
  const drafting = unsettled ? undefined : props.drafting;
  const flow = useRefundFlow(unsettled, (error) =>
    setProblem(drafting?.placeRefusal?.(error) ? undefined : messageOf(error)),
  );
  const { stage, attempt, outcome } = flow;
  const balance = useBalanceSeen(transactionId, (unsettled ?? drafting)?.refundableMinor);
  const changed = stage === 'drafting' || outcome === null ? balance.changed : undefined;
  const reached = stage === 'sent' ? nameOutcome(outcome) : stage;
  const step = changed ? 'changed' : reached;
  const isSteady = useIsSteady(step);
  const amount = attempt && formatMoney(attempt.amountMinor, attempt.currency);
  const sheet = useSheet(() => {
    onClose();
    if (isLeavingForPayment) onViewPayment?.();
  });

  useEffect(() => {
    usePaymentInHand.setState({ transactionId });
    return () => usePaymentInHand.setState({ transactionId: undefined });
  }, [transactionId]);

  useEffect(() => {
    if (step === 'changed' || step === 'sending') Keyboard.dismiss();
  }, [step]);

  const close = (): void => {
    flow.stop();
    sheet.close();
  };
  const start = (draft: RefundDraft | undefined): void => {
    setProblem(undefined);
    if (draft && balance.seenMinor !== undefined) flow.start(draft, balance.seenMinor);
  };
  const discard = (): void => {
    flow.discard();
    close();
  };
  const acceptChange = (): void => {
    setProblem(undefined);
    balance.acceptChange();
  };
  const viewPayment = (): void => {
    setLeavingForPayment(true);
    close();
  };

  const button = (label: string, onPress: () => void, look?: Partial<ButtonProps>): ReactNode => (
    <Button {...look} label={label} disabled={!isSteady || look?.disabled} onPress={onPress} />
  );
  const dontSend = button(t('refunds.discard'), discard, { variant: 'outlined', className: 'flex-1' });
  const sendOr = (decline: ReactNode, label: string, onSend: () => void): ReactNode => (
    <>
      <OfflineNote />
      <ButtonRow>
        {decline}
        {button(label, onSend, {
          writes: true,
          disabled: balance.seenMinor === undefined,
          className: 'flex-[1.5]',
        })}
      </ButtonRow>
    </>
  );

  function footer(): ReactNode {
    switch (step) {
      case 'drafting':
        return drafting && sendOr(<CancelButton />, drafting.label, () => drafting.submit(start));
      case 'changed':
        return (
          <ButtonRow>
            {dontSend}
            {changed?.refundableMinor !== 0 &&
              button(t('refunds.changed.accept'), acceptChange, { variant: 'tonal', className: 'flex-1' })}
          </ButtonRow>
        );
      case 'needs_code':
        return button(t('kit.back'), flow.goBack, { variant: 'outlined' });
      case 'sending':
        return button(t('refunds.sending'), close, { busy: true });
      case 'checking':
        return button(t('refunds.leave'), close, { variant: 'outlined' });
      case 'missing':
        return sendOr(dontSend, t('refunds.sendAgain'), () => start(attempt));
      default:
        return button(t('kit.done'), close);
    }
  }

  return (
    <Sheet
      control={{ ...sheet, close }}
      title={title}
      subtitle={dotted(step === 'needs_code' && amount, merchantName)}
      dirty={stage === 'drafting' && drafting?.isDirty}
      busy={!isSteady && step !== 'drafting'}
      footer={footer()}
    >
      {drafting && <View className={step === 'drafting' ? 'gap-4' : 'hidden'}>{drafting.body}</View>}
      {problem && !changed && <Banner tone="danger" message={problem} />}
      {step === 'needs_code' && <StepUp onConfirmed={flow.resume} />}
      {changed && <BalanceChange payment={changed} attempt={attempt} />}
      {(stage === 'sending' || stage === 'sent') && !changed && (
        <RefundResult
          name={stage === 'sending' ? stage : nameOutcome(outcome)}
          attempt={attempt}
          refund={outcome}
        />
      )}
      {onViewPayment &&
        (changed || outcome !== undefined) &&
        button(t('refunds.viewPayment'), viewPayment, { variant: 'text' })}
    </Sheet>
  );
}
