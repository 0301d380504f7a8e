import { formatMoney } from '@payments-admin/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '@/api/refusal';
import { Banner, Button, ButtonRow, CancelButton, OfflineNote, Sheet, StepUp, useSheet } from '@/components';
import { type RefundDraft, type RefundFlow, useRefundFlow } from '@/hooks/useRefundFlow';
import { useUnsettledRefunds } from '@/hooks/useUnsettledRefunds';
import { dotted } from '@/lib/text';
import { nameOutcome } from './outcomes';
import { RefundResult } from './RefundResult';

/** The payment whose refund sheet is open. The sheet speaks for its attempt, so no banner does. */
export const usePaymentInHand = create<{ transactionId?: string }>()(() => ({}));

/** The first step, where the admin says what to refund. */
interface Drafting {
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
  onClose(): void;
}

/** Every refund goes through here. A payment's unsettled attempt comes first, so that none is made twice. */
export function RefundSheet({ transactionId, title, merchantName, drafting, onClose }: RefundSheetProps) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<string>();
  const unsettled = useUnsettledRefunds()?.find((attempt) => attempt.transactionId === transactionId);
  const flow: RefundFlow = useRefundFlow(unsettled, (error) =>
    setProblem(drafting?.placeRefusal?.(error) ? undefined : messageOf(error)),
  );
  const { stage, attempt, outcome } = flow;
  const sheet = useSheet(onClose);
  const amount = attempt && formatMoney(attempt.amountMinor, attempt.currency);

  useEffect(() => {
    usePaymentInHand.setState({ transactionId });
    return () => usePaymentInHand.setState({ transactionId: undefined });
  }, [transactionId]);

  const close = (): void => {
    flow.stop();
    sheet.close();
  };
  const start = (draft: RefundDraft): void => {
    Keyboard.dismiss();
    setProblem(undefined);
    flow.start(draft);
  };
  const discard = (): void => {
    flow.abandon();
    close();
  };

  const choice = (decline: ReactNode, send: string, onSend: () => void): ReactNode => (
    <>
      <OfflineNote />
      <ButtonRow>
        {decline}
        <Button writes label={send} onPress={onSend} className="flex-[1.5]" />
      </ButtonRow>
    </>
  );

  function footer(): ReactNode {
    if (stage === 'drafting' && drafting) {
      return choice(<CancelButton />, drafting.label, () => drafting.submit(start));
    }
    if (stage === 'needs_code') {
      return <Button variant="outlined" label={t('kit.back')} onPress={drafting ? flow.abandon : discard} />;
    }
    if (stage === 'sending') return <Button busy label={t('refunds.sending')} onPress={close} />;
    if (outcome === null) {
      const decline = (
        <Button variant="outlined" label={t('refunds.discard')} onPress={discard} className="flex-1" />
      );
      return choice(decline, t('refunds.sendAgain'), flow.sendAgain);
    }
    if (outcome) return <Button label={t('kit.done')} onPress={close} />;
    return <Button variant="outlined" label={t('refunds.leave')} onPress={close} />;
  }

  return (
    <Sheet
      control={{ ...sheet, close }}
      title={title}
      subtitle={dotted(stage === 'needs_code' && amount, merchantName)}
      dirty={stage === 'drafting' && drafting?.isDirty}
      footer={footer()}
    >
      {drafting && <View className={stage === 'drafting' ? 'gap-4' : 'hidden'}>{drafting.body}</View>}
      {problem && <Banner tone="danger" message={problem} />}
      {stage === 'needs_code' && <StepUp onConfirmed={flow.sendAgain} />}
      {amount && stage !== 'needs_code' && (
        <RefundResult
          name={stage === 'sending' ? stage : nameOutcome(outcome)}
          amount={amount}
          detail={outcome?.detail}
        />
      )}
    </Sheet>
  );
}
