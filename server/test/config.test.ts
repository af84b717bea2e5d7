import { describe, expect, it } from 'vitest';
import { parseConfig, serverConfigSchema } from '../src/config.js';

describe('parseConfig', () => {
  it('names every missing variable', () => {
    expect(() => parseConfig(serverConfigSchema, {})).toThrow(
      /DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/,
    );
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    const config = parseConfig(serverConfigSchema, {
      DATABASE_URL: 'postgres://localhost/tadasa',
      PUBLIC_URL: 'https://api.tadasa.example/',
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'hello@tadasa.example',
    });

    expect(config.PUBLIC_URL).toBe('https://api.tadasa.example');
  });
});
