export const TEST_ACCOUNTS = [
  { handle: 'maya', displayName: 'Maya Okafor', description: 'Founder, owns Northwind' },
  { handle: 'theo', displayName: 'Theo Lind', description: 'Engineer, agent replies when busy' },
  { handle: 'priya', displayName: 'Priya Nair', description: 'Product manager' },
  { handle: 'jonas', displayName: 'Jonas Weber', description: 'Sales' },
] as const;

export type TestHandle = (typeof TEST_ACCOUNTS)[number]['handle'];
