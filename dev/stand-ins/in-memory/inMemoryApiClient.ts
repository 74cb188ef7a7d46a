import {
  credentialsSchema,
  passwordResetSchema,
  registrationSchema,
  type AccountSnapshot,
  type Registration,
  type Session,
} from '@venula/domain';
import {
  AbortError,
  ApiError,
  NetworkError,
  type ApiClient,
  type ApiRequest,
} from '@venula/mobile/ports';
import { answerAccountRequest, type InMemoryAccount } from './inMemoryRoutes.ts';

type Responder = (request: ApiRequest, getDefaultResponse: () => unknown) => unknown;

export interface InMemoryApiClient extends ApiClient {
  /** Every attempted request, oldest first. An upload has its files as `body`. */
  requests: ApiRequest[];
  accounts: InMemoryAccount[];
  addAccount: (account: InMemoryAccount) => Session;
  /** Replaces the answer to requests that start with `route`, such as `PUT /draws`. Returns the undo. */
  stubRoute: (route: string, respond: Responder) => () => void;
  expireSessions: () => void;
}

/** Passes a value through JSON, as the network would, so that the two sides share no object. */
function copyJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value ?? null)) as Value;
}

function createEmptySnapshot({ email, language }: Registration): AccountSnapshot {
  return {
    profile: {
      userId: crypto.randomUUID(),
      email,
      isEmailVerified: false,
      birthDate: null,
      sex: null,
      language,
      theme: 'system',
      aiConsent: false,
      aiConsentAt: null,
      pinnedLabValueIds: [],
    },
    draws: [],
    customValues: [],
    overrides: [],
    contextEntries: [],
    summaries: [],
  };
}

export function createInMemoryApiClient(getIsConnected: () => boolean): InMemoryApiClient {
  const requests: ApiRequest[] = [];
  const accounts: InMemoryAccount[] = [];
  const accountsByToken = new Map<string, InMemoryAccount>();
  const stubs = new Map<string, Responder>();

  function findAccount(email: string): InMemoryAccount | undefined {
    return accounts.find((account) => account.snapshot.profile.email === email);
  }

  function createSession(account: InMemoryAccount): Session {
    const token = crypto.randomUUID();
    accountsByToken.set(token, account);
    return { token, userId: account.snapshot.profile.userId };
  }

  function addAccount(account: InMemoryAccount): Session {
    const storedAccount = copyJson(account);
    accounts.push(storedAccount);
    return createSession(storedAccount);
  }

  function authenticateRequest({ token = '' }: ApiRequest): InMemoryAccount {
    const account = accountsByToken.get(token);
    if (account && accounts.includes(account)) return account;
    throw new ApiError(401, 'unauthorized');
  }

  function answerRequest(request: ApiRequest): unknown {
    switch (`${request.method} ${request.path}`) {
      case 'POST /auth/register': {
        const registration = registrationSchema.parse(request.body);
        if (findAccount(registration.email)) throw new ApiError(409, 'email_taken');
        const snapshot = createEmptySnapshot(registration);
        return addAccount({ password: registration.password, snapshot });
      }
      case 'POST /auth/login': {
        const { email, password } = credentialsSchema.parse(request.body);
        const account = findAccount(email);
        if (account?.password !== password) throw new ApiError(401, 'invalid_credentials');
        return createSession(account);
      }
      case 'POST /auth/logout':
        accountsByToken.delete(request.token ?? '');
        return null;
      case 'POST /auth/password-reset':
        return null;
      case 'POST /auth/password-reset/confirm': {
        const { email, password } = passwordResetSchema.parse(request.body);
        const account = findAccount(email);
        if (account === undefined) throw new ApiError(400, 'invalid_code');
        account.password = password;
        return null;
      }
      case 'DELETE /account':
        accounts.splice(accounts.indexOf(authenticateRequest(request)), 1);
        return null;
      default:
        return answerAccountRequest(authenticateRequest(request), request);
    }
  }

  async function sendRequest({ signal, ...sentRequest }: ApiRequest): Promise<unknown> {
    const request = copyJson(sentRequest);
    requests.push(request);
    if (!getIsConnected()) throw new NetworkError();
    const route = `${request.method} ${request.path}`;
    const respond = [...stubs].find(([prefix]) => route.startsWith(prefix))?.[1];
    if (respond === undefined) return copyJson(answerRequest(request));

    const abortion = new Promise((_resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new AbortError()));
    });
    const response = Promise.resolve().then(() => respond(request, () => answerRequest(request)));
    return copyJson(await Promise.race([response, abortion]));
  }

  return {
    requests,
    accounts,
    addAccount,
    sendRequest,
    uploadFiles({ path, token, files, onProgress, signal }) {
      onProgress(1);
      return sendRequest({ method: 'POST', path, token, body: files, signal });
    },
    stubRoute(route, respond) {
      stubs.set(route, respond);
      return () => stubs.delete(route);
    },
    expireSessions: () => accountsByToken.clear(),
  };
}
