import { USER, WORKSPACE_ID } from './account';
import { fakeApi } from './fakeApi';

const MEMBERS = [
  { userId: 'user-2', displayName: 'Priya Nair', email: 'priya@northwind.example', role: 'admin' },
  { userId: USER.id, displayName: USER.displayName, email: USER.email, role: 'agent' },
];

const GROUPS = [
  { id: 'group-1', name: 'Billing' },
  { id: 'group-2', name: 'Technical' },
];

export function createCustomer(overrides) {
  return {
    id: 'customer-1',
    workspaceId: WORKSPACE_ID,
    name: 'Maya Okafor',
    email: 'maya@brightline.example',
    organization: 'Brightline Studio',
    phone: '+1 415 555 0142',
    ticketCount: 0,
    ...overrides,
  };
}

export function createTicket(overrides) {
  const { id, name, email, organization } = createCustomer();
  return {
    id: 'ticket-1',
    workspaceId: WORKSPACE_ID,
    number: 4821,
    subject: 'Charged twice for January',
    status: 'open',
    priority: 'normal',
    channel: 'email',
    groupId: null,
    groupName: null,
    assigneeId: USER.id,
    assigneeName: USER.displayName,
    requesterId: id,
    requester: { id, name, email, organization },
    tags: [],
    slaDueAt: null,
    isUnread: false,
    readerIds: [],
    version: 1,
    createdAt: '2027-01-05T09:00:00Z',
    updatedAt: '2027-01-05T09:12:00Z',
    ...overrides,
  };
}

export function createPage(items, overrides) {
  return { items, nextCursor: null, ...overrides };
}

export function serveDirectory() {
  fakeApi.on('GET /members', createPage(MEMBERS));
  fakeApi.on('GET /groups', createPage(GROUPS));
  fakeApi.on('GET /tags', createPage(['refund', 'vip']));
}
