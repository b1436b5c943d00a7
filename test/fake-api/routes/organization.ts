import type {Schemas} from '@/shared/api/types';

import type {FakeMembership} from '../database';
import {addUser} from '../factories';
import {Refusal, type Router} from '../router';

const PAGE_SIZE = 50;

const TIME_ZONES: Schemas['TimeZone'][] = [
  {name: 'America/Sao_Paulo', countryName: 'Brazil', utcOffsetMinutes: -180},
  {name: 'Asia/Kolkata', countryName: 'India', utcOffsetMinutes: 330},
  {name: 'Europe/Amsterdam', countryName: 'Netherlands', utcOffsetMinutes: 60},
];

export interface FakeOrganizationState {
  /** Memberships that are not active yet. */
  invitations: FakeMembership[];
  /** The recipient of each invitation mail, oldest first. */
  mailedEmails: string[];
}

export function addOrganizationRoutes({
  database,
  addRoute,
}: Router): FakeOrganizationState {
  const state: FakeOrganizationState = {invitations: [], mailedEmails: []};

  function toMember(membership: FakeMembership): Schemas['Member'] {
    const {userId, role} = membership;
    const user = database.users.find(({id}) => id === userId)!;
    const isInvited = state.invitations.includes(membership);
    return {
      userId,
      role,
      email: user.email,
      displayName: isInvited ? null : user.displayName,
      status: isInvited ? 'invited' : 'active',
      unlocksThisMonth: database.unlocks.filter(
        unlock => unlock.userId === userId,
      ).length,
    };
  }

  function listMemberships(organizationId: string): FakeMembership[] {
    return [...database.memberships, ...state.invitations].filter(
      membership => membership.organizationId === organizationId,
    );
  }

  function getMembership(
    organizationId: string,
    userId: string,
  ): FakeMembership {
    const membership = listMemberships(organizationId).find(
      candidate => candidate.userId === userId,
    );
    if (!membership) {
      throw new Refusal(404, 'not_found', 'This person is no longer a member');
    }
    return membership;
  }

  function refuseLastAdmin(membership: FakeMembership): void {
    const admins = database.memberships.filter(
      ({organizationId, role}) =>
        organizationId === membership.organizationId && role === 'admin',
    );
    if (admins.length === 1 && admins[0] === membership) {
      throw new Refusal(409, 'last_admin', 'Make someone else an admin first.');
    }
  }

  function inviteEmail(
    organizationId: string,
    email: string,
    role: Schemas['Role'],
  ): Schemas['InvitationOutcome'] {
    if (!/^[^@\s]+@[^@\s]+\.\w+$/.test(email)) {
      return 'invalid_email';
    }
    const member = listMemberships(organizationId)
      .map(toMember)
      .find(candidate => candidate.email === email);
    if (member) {
      return member.status === 'active' ? 'already_member' : 'already_invited';
    }
    const user =
      database.users.find(candidate => candidate.email === email) ??
      addUser(database, {email});
    state.invitations.push({userId: user.id, organizationId, role});
    state.mailedEmails.push(email);
    return 'invited';
  }

  addRoute('patch', '/organization', 'admin', ({organization, body}) =>
    Object.assign(organization, body),
  );

  addRoute('get', '/time-zones', 'signed_in', () => ({timeZones: TIME_ZONES}));

  addRoute('get', '/organization/members', 'admin', ({organization, query}) => {
    const searchText = (query.q ?? '').toLowerCase();
    const matches = listMemberships(organization.id)
      .map(toMember)
      .filter(
        ({email, displayName, status}) =>
          status === (query.status ?? status) &&
          email > (query.cursor ?? '') &&
          `${email} ${displayName ?? ''}`.toLowerCase().includes(searchText),
      )
      .sort((first, second) => (first.email < second.email ? -1 : 1));
    const members = matches.slice(0, PAGE_SIZE);
    return {
      members,
      nextCursor: matches.length > PAGE_SIZE ? members.at(-1)!.email : null,
    };
  });

  addRoute(
    'post',
    '/organization/invitations',
    'admin',
    ({organization, body}) => ({
      results: body.emails.map(email => ({
        email,
        outcome: inviteEmail(organization.id, email.toLowerCase(), body.role),
      })),
    }),
  );

  addRoute(
    'post',
    '/organization/members/{id}/resend-invitation',
    'admin',
    ({organization, path}) => {
      const {email} = toMember(getMembership(organization.id, path.id));
      state.mailedEmails.push(email);
    },
  );

  addRoute(
    'patch',
    '/organization/members/{id}',
    'admin',
    ({organization, path, body}) => {
      const membership = getMembership(organization.id, path.id);
      if (body.role !== 'admin') {
        refuseLastAdmin(membership);
      }
      return toMember(Object.assign(membership, body));
    },
  );

  addRoute(
    'delete',
    '/organization/members/{id}',
    'admin',
    ({organization, path}) => {
      const membership = getMembership(organization.id, path.id);
      refuseLastAdmin(membership);
      const isRetained = (other: FakeMembership): boolean =>
        other !== membership;
      database.memberships = database.memberships.filter(isRetained);
      state.invitations = state.invitations.filter(isRetained);
    },
  );

  return state;
}
