export const health = {
  title: 'Platform health',
  component: {
    api: 'API',
    payments: 'Payments',
    email: 'Email',
    realtime: 'Realtime',
    jobs: 'Background jobs',
  },
  status: { up: 'Up', degraded: 'Degraded', down: 'Down', unknown: 'Unknown' },
  checked: 'Checked {{time}}',
  outOfDate: 'The last check is too old to trust',
};
