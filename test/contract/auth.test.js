import { CONTRACT_SERVERS } from './servers';
import { getCurrentUser, signIn, signOut } from '../../api/auth';
import { listSites } from '../../api/sites';
import { createUserClient } from '../support/userClient';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();

  test('rejects an incorrect password', async () => {
    const request = signIn(createUserClient(fixture.server), {
      email: fixture.guard.email,
      password: 'incorrect',
    });

    await expect(request).rejects.toMatchObject({
      status: 401,
      message: 'Sign-in failed, try again',
    });
  });

  test('revokes a token on sign-out', async () => {
    const client = createUserClient(fixture.server, fixture.guard);

    await signOut(client);

    await expect(getCurrentUser(client)).rejects.toMatchObject({ status: 401 });
  });

  test("lists only the user's sites", async () => {
    const page = await listSites(createUserClient(fixture.server, fixture.guard));

    expect(page).toMatchObject({
      items: [{ id: fixture.site.id, timezone: fixture.site.timezone }],
      nextCursor: null,
    });
  });
});
