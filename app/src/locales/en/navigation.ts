export const navigation = {
  more: 'More',
  sections: 'Sections',
  groups: {
    main: 'Console',
    queues: 'Follow up',
    insights: 'Insights',
    growth: 'Growth',
    billing: 'Plans and billing',
    referrals: 'Referrals',
    operations: 'Operations',
    account: 'Account',
  },
};
