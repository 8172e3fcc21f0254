export const TEST_PASSWORD = 'Banyan-dev-password-1';

function createLogin(sequenceNumber, username, description) {
  return {
    memberId: `M100000${sequenceNumber}`,
    username,
    mobile: `+8525555010${sequenceNumber}`,
    email: `${username}@banyan.example`,
    description,
  };
}

/** The seeded members. All of them sign in with TEST_PASSWORD. */
export const TEST_LOGINS = {
  longHistory: createLogin(1, 'mei.chan', 'Three accounts and 20 years of history'),
  newJoiner: createLogin(2, 'jason.wong', 'Joined last month, at a loss'),
  defaultStrategy: createLogin(
    3,
    'grace.lee',
    'Aged 55 on the Default Investment Strategy, one closed account',
  ),
  noTransactions: createLogin(4, 'kevin.ho', 'No transactions yet'),
  largeBalance: createLogin(5, 'victor.lam', 'An eight-digit balance and a 60-character fund name'),
};
