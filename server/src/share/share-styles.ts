/** Added to PAGE_STYLES on share pages. */
export const SHARE_STYLES = `
  header { padding: 16px 20px 60px; }
  main { padding-top: 20px; overflow: clip; }
  .button { position: sticky; bottom: 16px; }
  img { display: block; flex: none; object-fit: cover; }
  section { gap: 8px; }
  h2 { margin-top: 4px; }
  .cover { width: calc(100% + 40px); margin: -20px -20px 0; aspect-ratio: 40 / 21; }
  .avatar { width: 88px; height: 88px; margin-top: -64px; border: 4px solid var(--surface); border-radius: 50%; }
  .tags { display: flex; flex-wrap: wrap; gap: 8px; }
  .tags span {
    padding: 4px 10px; border-radius: 14px;
    background: var(--brand-tint); color: var(--brand-foreground); font-size: 0.75rem; font-weight: 500;
  }
  .text { white-space: pre-line; }
  dl { padding: 2px 16px; border-radius: 14px; background: var(--background); }
  dl div { padding: 10px 0; }
  dl div + div, .class + .class { border-top: 1px solid var(--divider); }
  dt, small { display: block; color: var(--text-secondary); font-size: 0.8125rem; font-weight: 400; }
  dd, .class { font-weight: 500; }
  .class { display: flex; align-items: center; gap: 12px; padding-top: 8px; color: inherit; text-decoration: none; }
  .class img { width: 60px; height: 60px; border-radius: 12px; }
  .class small:first-child { color: var(--brand-foreground); font-weight: 500; }
`;
