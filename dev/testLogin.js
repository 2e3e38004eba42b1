/** The account on the sign-in server that test/cloud/ starts. */
export const TEST_LOGIN = {login: 'game-master', password: 'only-for-tests'};
