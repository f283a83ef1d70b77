import type { Sharing } from '../domain/caregiving/sharing';
import type { Profile } from '../domain/records/kinds/profile';
import type { SampleRecord } from './sample/sampleRecord';
import { HOST } from './servicePorts';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

export interface SeedRequest {
  email: string;
  /** Overrides of the sample profile. Null leaves the account empty, before onboarding. */
  profile?: Partial<Profile> | null;
  historyDays?: number;
  records?: SampleRecord[];
  /** Patients to seed, each of whom invites this account. Switches default to off. */
  patients?: (SeedRequest & Partial<Sharing>)[];
}

export interface SeededAccount {
  uid: string;
  email: string;
  customToken: string;
}

/** Overrides the stand-in's next reply to a request whose body contains `match`. */
export interface AiScript {
  match: string;
  /** A string is sent verbatim; any other value is sent as JSON. */
  content?: unknown;
  httpStatus?: number;
  finishReason?: 'length' | 'content_filter';
  refusal?: string;
  delayMs?: number;
}

/** The client of the control server, for the dev panel and for tests. */
export class ControlApi {
  constructor(private readonly port: number) {}

  /** Newest first. */
  listMail(): Promise<InboxMessage[]> {
    return this.sendRequest('/mail');
  }

  seedAccount(request: SeedRequest): Promise<SeededAccount> {
    return this.sendRequest('/accounts', request);
  }

  scriptAiReply(script: AiScript): Promise<void> {
    return this.sendRequest('/ai/scripts', script);
  }

  /** Returns the raw bodies of recent model requests that contain `match`. */
  findAiRequests(match: string): Promise<string[]> {
    return this.sendRequest('/ai/requests', { match });
  }

  private async sendRequest<Response>(path: string, body?: object): Promise<Response> {
    const options = body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(`http://${HOST}:${this.port}${path}`, options);
    if (!response.ok)
      throw new Error(
        `Control request ${path} returned ${response.status}: ${await response.text()}`,
      );
    return (await response.json()) as Response;
  }
}
