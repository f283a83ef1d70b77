import type { z } from 'zod';

/** The name and payload schemas of one callable function, shared by the app and the server. */
export interface Contract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

export type ContractRequest<Definition extends Contract> = z.output<Definition['request']>;
export type ContractResponse<Definition extends Contract> = z.output<Definition['response']>;

/** The `details` of a callable's error. The SDK alters `message`, so display text travels here. */
export interface CallableErrorDetails {
  displayMessage: string;
}
