const LISTS: Partial<Record<string, string>> = {
  case: 'compliance',
  conversation: 'inbox',
  fundraiser: 'fundraising',
};

/** The link to a record, from its kind as audit entries and commands name it. */
export const pathOfRecord = (targetType: string, targetId: string): string =>
  `/${LISTS[targetType] ?? `${targetType.replace('_', '-')}s`}/${encodeURIComponent(targetId)}`;
