import type {components, paths} from './generated/schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The URL templates that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends {responses: unknown}
    ? Path
    : never;
}[keyof paths];

export type Operation<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> = paths[Path][Method];

type JsonContent<Message> = Message extends {
  content: {'application/json': infer Body};
}
  ? Body
  : void;

export type PathParameters<Op> = Op extends {parameters: {path: infer Values}}
  ? Values
  : never;

export type QueryParameters<Op> = Op extends {
  parameters: {query?: infer Values};
}
  ? NonNullable<Values>
  : never;

export type RequestBody<Op> = Op extends {requestBody: infer Message}
  ? Message extends {content: {'multipart/form-data': unknown}}
    ? FormData
    : JsonContent<Message>
  : never;

export type ResponseBody<Op> = Op extends {responses: infer Responses}
  ? JsonContent<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;
