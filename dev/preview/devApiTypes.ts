import type {components} from '@/shared/api/generated/schema';

export interface DemoSettings {
  logins: {email: string; description: string}[];
  googleIdToken: string;
}

export interface DevSession {
  token: string;
  user: components['schemas']['User'];
}

export interface MailMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}
