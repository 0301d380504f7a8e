export const navigation = {
  more: 'More',
  sections: 'Sections',
  notFound: {
    title: 'Page not found',
    hint: 'The link may be mistyped or cut short.',
    leave: 'Go to {{section}}',
  },
  groups: {
    main: 'Console',
    queues: 'Follow up',
    insights: 'Insights',
    growth: 'Growth',
    billing: 'Plans and billing',
    referrals: 'Referrals',
    operations: 'Operations',
    oversight: 'Oversight',
    account: 'Account',
  },
};
