/** The accounts that a demo instance offers for one-tap sign-in. They have no password. */
export const DEMO_ACCOUNTS = [
  {
    id: 'demo-anna',
    displayName: 'Anna Keller',
    email: 'a.keller@alpina.example',
    roles: ['manager', 'inspector'],
  },
  {
    id: 'demo-luca',
    displayName: 'Luca Rossi',
    email: 'l.rossi@alpina.example',
    roles: ['inspector'],
  },
  {
    id: 'demo-marie',
    displayName: 'Marie Favre',
    email: 'm.favre@alpina.example',
    roles: ['caretaker'],
  },
];

/** A member with a password, for the browser sign-in. It is written to the emulators only. */
export const TEST_LOGIN = {
  id: 'test-jonas',
  displayName: 'Jonas Meier',
  email: 'jonas.meier@alpina.example',
  roles: ['manager', 'inspector'],
  password: 'constata-test-login',
};
