import { expect, it } from 'vitest';
import { readConfiguration } from '../configuration.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost:5432/venula',
  SMTP_URL: 'smtps://venula:secret@mail.example.org',
  MAIL_FROM: 'venula@example.org',
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(readConfiguration(REQUIRED_VARIABLES).server).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    role: 'all',
    trustedProxies: [],
  });
});

it('treats an empty variable as unset', () => {
  expect(readConfiguration({ ...REQUIRED_VARIABLES, PORT: '' }).server.port).toBe(3000);
});

it('reads a list of trusted proxies', () => {
  const { server } = readConfiguration({
    ...REQUIRED_VARIABLES,
    TRUSTED_PROXIES: '::1, 10.0.0.0/8',
  });

  expect(server.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
});

it('names every missing variable in one line', () => {
  expect(() => readConfiguration({})).toThrow(/^DATABASE_URL: .*; SMTP_URL: .*; MAIL_FROM: .*$/);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/venula'],
  ['SMTP_URL', 'mail.example.org'],
  ['PORT', '65536'],
  ['ROLE', 'both'],
  ['TRUSTED_PROXIES', 'true'],
  ['EXTRACTION_CONCURRENCY', '0'],
])('refuses %s=%s', (name, value) => {
  expect(() => readConfiguration({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
});
