import type {Schemas} from '@/shared/api/types';

import {addSession, addUser} from '../factories';
import {Refusal, type Router} from '../router';

export const GOOGLE_ID_TOKEN = 'google-id-token';
export const GOOGLE_EMAIL = 'courier@gmail.com';

export function addAccountRoutes({database, addRoute}: Router): void {
  function createSession(email: string): Schemas['Session'] {
    const user =
      database.users.find(candidate => candidate.email === email) ??
      addUser(database, {email});
    return {token: addSession(database, user.id), user};
  }

  addRoute('post', '/auth/email/request', 'public', ({body}) => {
    database.codesByEmail.set(
      body.email.toLowerCase(),
      String(400_001 + database.codesByEmail.size),
    );
  });

  addRoute('post', '/auth/email/verify', 'public', ({body}) => {
    const email = body.email.toLowerCase();
    if (database.codesByEmail.get(email) !== body.code) {
      throw new Refusal(
        400,
        'invalid_code',
        'That code is wrong or has expired.',
      );
    }
    database.codesByEmail.delete(email);
    return createSession(email);
  });

  addRoute('post', '/auth/google', 'public', ({body}) => {
    if (body.idToken !== GOOGLE_ID_TOKEN) {
      throw new Refusal(
        401,
        'unauthorized',
        'Google could not confirm who you are.',
      );
    }
    return createSession(GOOGLE_EMAIL);
  });

  addRoute('post', '/auth/signout', 'signed_in', ({token}) => {
    database.userIdsByToken.delete(token);
  });

  addRoute('get', '/me', 'signed_in', ({user}) => user);

  addRoute('patch', '/me', 'signed_in', ({user, body}) =>
    Object.assign(user, body),
  );

  addRoute('delete', '/me', 'signed_in', ({user}) => {
    database.users = database.users.filter(({id}) => id !== user.id);
  });

  addRoute('get', '/me/memberships', 'signed_in', ({user}) => ({
    memberships: database.organizations.flatMap(organization =>
      database.memberships
        .filter(
          ({userId, organizationId}) =>
            userId === user.id && organizationId === organization.id,
        )
        .map(({role}) => ({organization, role})),
    ),
  }));
}
