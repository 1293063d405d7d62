// What each call takes and gives, looked up in the server's own description. `npm run types:api` writes ./openApi.
import type { Page } from '@flower/domain/api';
import type { paths } from './openApi';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Segment<Text extends string> = Text extends `{${string}}` ? '*' : `${number}` extends Text ? '*' : Text;

/** Both the server's `/shops/{id}` and a caller's `/shops/${id}` have the pattern `/shops/*`. */
type Pattern<Path extends string> = Path extends `${infer First}/${infer Rest}`
  ? `${Segment<First>}/${Pattern<Rest>}`
  : Segment<Path>;

type Operations = {
  [Verb in Method]: {
    [Path in keyof paths as paths[Path][Verb] extends undefined ? never : Pattern<Path>]: paths[Path][Verb];
  };
};

type Operation<Verb extends Method, Path extends string> = Operations[Verb][Pattern<Path> & keyof Operations[Verb]];

/** `Path` if the server has it. Otherwise the paths that it has, which `tsc` then names in its error. */
export type Served<Verb extends Method, Path extends string> =
  Pattern<Path> extends keyof Operations[Verb] ? Path : keyof Operations[Verb] & string;

type Json<Message> = Message extends { content: { 'application/json': infer Value } } ? Value : never;
type Success<Call> = Call extends { responses: infer ByStatus }
  ? Json<ByStatus[keyof ByStatus & (200 | 201 | 202)]>
  : never;

export type Reply<Verb extends Method, Path extends string> = Success<Operation<Verb, Path>>;

export type Body<Verb extends Method, Path extends string> =
  Operation<Verb, Path> extends { requestBody: infer Message } ? Json<Message> : Record<string, never>;

/** A query string's `true` and `false` are described as text. */
type WithFlags<Query> = { [Name in keyof Query]: string extends Query[Name] ? Query[Name] | boolean : Query[Name] };

export type Params<Verb extends Method, Path extends string> =
  Operation<Verb, Path> extends { parameters: { query?: infer Query } } ? WithFlags<NonNullable<Query>> : never;

/** A call's last argument: `Options` and the query string's `params`, which is required if any of them is. */
export type OptionsArgument<Verb extends Method, Path extends string, Options> = [Operation<Verb, Path>] extends [never]
  ? [options?: Options & { params?: never }]
  : Operation<Verb, Path> extends { parameters: { query: object } }
    ? [options: Options & { params: Params<Verb, Path> & object }]
    : [options?: Options & { params?: Params<Verb, Path> & object }];

export type ListItem<Path extends string> = Reply<'get', Path> extends Page<infer Item> ? Item : never;

/** `Path` if the server answers it with a `{ items, nextCursor }` list. */
export type ServedList<Path extends string> = Reply<'get', Path> extends Page<unknown> ? Served<'get', Path> : never;
