export const TEST_PASSWORD = 'crossrate-dev';

/** Accounts that exist only in the Auth emulator. */
export const TEST_LOGINS = {
  demo: { userId: 'demo-user', email: 'demo@example.com', description: 'a year of demo data' },
  fresh: { userId: 'new-user', email: 'new@example.com', description: 'starts at Onboarding' },
  family: {
    userId: 'family-user',
    email: 'family@example.com',
    description: 'a second family member',
  },
};
