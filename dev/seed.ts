import type { AppContext } from '../server/src/context';
import { signUp } from '../server/src/services/passwordSignIn';

export const TEST_LOGIN = {
  email: 'owner@example.com',
  password: 'inkfield-dev',
  displayName: 'Test Owner',
};

/** Creates the test login and its sample data in a database that has no account. */
export async function seedDatabase(context: AppContext): Promise<void> {
  if ((await context.database.User.count()) === 0) {
    await signUp(context, TEST_LOGIN);
  }
}
