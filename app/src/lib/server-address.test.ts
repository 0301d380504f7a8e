import '@/locales';
import { serverAddressSchema } from './server-address';

const inRelease = (typed) => serverAddressSchema(false).safeParse(typed);

test.each(['admin.example.com', ' HTTPS://Admin.Example.com/ ', 'https://admin.example.com/api/'])(
  'reads %p as its origin',
  (typed) => {
    expect(inRelease(typed).data).toBe('https://admin.example.com');
  },
);

test('keeps a host that is itself called "api"', () => {
  expect(inRelease('https://api').data).toBe('https://api');
});

test.each(['', 'admin example.com', 'ftp://example.com', 'https://admin.example.com@other.example'])(
  'refuses %p',
  (typed) => {
    expect(inRelease(typed).error.issues[0].message).toMatch(/^Enter an address/);
  },
);

test('only a development build takes plain HTTP', () => {
  expect(inRelease('http://192.168.1.5:4000').error.issues[0].message).toMatch(/https/);
  expect(serverAddressSchema(true).parse('http://192.168.1.5:4000')).toBe('http://192.168.1.5:4000');
});
