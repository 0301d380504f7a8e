export const growth = {
  leads: {
    search: 'Name, email or company',
    source: { demo: 'Demo', website: 'Website', calculator: 'Calculator', sales: 'Sales' },
    status: { new: 'New', contacted: 'Contacted', won: 'Won', lost: 'Lost' },
    from: '{{source}} lead',
    phone: 'Phone',
    received: 'Received',
    message: 'Message',
    call: 'Call',
    write: 'Email',
    changeStatus: 'Change status',
  },
  royalties: {
    title: 'Royalties',
    period: 'Period',
    allPeriods: 'All periods',
    total: 'Total · {{period}}',
    franchise: 'Franchise',
    empty: 'No royalties yet',
    about: 'What each master franchise owes by period, as the platform reports it.',
    choose: 'Choose a franchise',
  },
};
