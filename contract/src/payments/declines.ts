/** Each reason, with the ISO 8583 response codes and the gateways' other names that mean it. */
const DECLINE_CODES = {
  insufficient_funds: ['51', 'not_enough_balance'],
  do_not_honor: ['05', 'do_not_honour', 'generic_decline', 'card_declined', 'declined', 'refused'],
  call_issuer: ['01', '02', 'referral'],
  expired_card: ['33', '54', 'card_expired'],
  incorrect_number: ['14', 'invalid_number', 'invalid_card_number', 'invalid_account'],
  incorrect_cvc: ['n7', 'invalid_cvc', 'incorrect_cvv', 'cvc_declined'],
  incorrect_zip: ['avs_declined'],
  incorrect_pin: ['55', 'invalid_pin'],
  pin_try_exceeded: ['38', '75', 'pin_tries_exceeded'],
  authentication_required: ['1a'],
  authentication_failed: [],
  limit_exceeded: ['61', '65', 'card_velocity_exceeded', 'withdrawal_count_limit_exceeded'],
  not_permitted: ['57', '58', 'transaction_not_allowed', 'transaction_not_permitted', 'card_not_supported'],
  currency_not_supported: [],
  invalid_amount: ['13'],
  restricted_card: ['04', '07', '62', 'pickup_card', 'blocked_card'],
  lost_card: ['41'],
  stolen_card: ['43'],
  fraudulent: ['34', '59', 'fraud', 'suspected_fraud'],
  duplicate_transaction: ['94'],
  issuer_not_available: ['91', 'issuer_unavailable'],
  processing_error: ['06', '96', 'try_again_later'],
} satisfies Record<string, string[]>;

export type DeclineReason = keyof typeof DECLINE_CODES;

const plain = (code: string): string => code.toLowerCase().replace(/[\s_-]/g, '');

const REASONS = new Map(
  Object.entries(DECLINE_CODES).flatMap(([reason, codes]) =>
    [reason, ...codes].map((code) => [plain(code), reason as DeclineReason] as const),
  ),
);

export const readDeclineCode = (code: string): DeclineReason | undefined => REASONS.get(plain(code));
