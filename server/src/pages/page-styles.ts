/** The app's theme, for pages that a browser shows. */
export const PAGE_STYLES = `
  :root {
    color-scheme: light dark;
    --background: #F5F8F8; --surface: #FFFFFF; --divider: #E1E8E7; --border-control: #7F8F8C;
    --text-primary: #1A202C; --text-secondary: #59646E;
    --brand: #008272; --on-brand: #FFFFFF; --brand-foreground: #006B5E; --brand-tint: #DFF2EE;
    --success-foreground: #046C4C; --success-tint: #DEF4E8;
    --warning-foreground: #8A4B05; --warning-tint: #FDF0D5;
    --danger-foreground: #BE1E1E; --danger-tint: #FDEAEA;
    --brand-gradient: linear-gradient(135deg, #008272, #2A705F 60%, #2F5233);
    --shadow-card: 0 2px 10px #10302A0F;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0D1615; --surface: #172322; --divider: #2B3B39; --border-control: #6C807C;
      --text-primary: #EDF4F2; --text-secondary: #A2B3B0;
      --brand: #4CC7B3; --on-brand: #04221E; --brand-foreground: #63D4C1; --brand-tint: #143833;
      --success-foreground: #6FD9A8; --success-tint: #14372A;
      --warning-foreground: #F5C369; --warning-tint: #392D14;
      --danger-foreground: #FF9A94; --danger-tint: #3F1F1F;
      --brand-gradient: linear-gradient(135deg, #07544A, #1B463C 60%, #1A3120);
      --shadow-card: none;
    }
  }

  * { box-sizing: border-box; margin: 0; }
  body {
    background: var(--background); color: var(--text-primary);
    font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere;
  }
  header {
    display: flex; align-items: center; justify-content: center; gap: 8px;
    padding: 32px 20px 76px; border-radius: 0 0 24px 24px; color: #FFFFFF;
    background:
      radial-gradient(circle at right 42px top 20px, #FFFFFF1F 75px, #FFFFFF0F 76px 120px, transparent 121px),
      var(--brand-gradient);
  }
  header, h1 { font: 700 1.625rem/1.27 Georgia, serif; letter-spacing: -0.4px; }
  h2 { font: 700 1.25rem/1.35 Georgia, serif; letter-spacing: -0.2px; }
  main {
    width: min(100% - 40px, 480px); margin: -44px auto 32px; padding: 32px 20px 24px;
    border-radius: 20px; background: var(--surface); box-shadow: var(--shadow-card);
  }
  main, form, section { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
  p { color: var(--text-secondary); }
  a { color: var(--brand-foreground); }
  :focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }

  label { display: grid; gap: 4px; color: var(--text-secondary); font-size: 0.8125rem; font-weight: 500; }
  input, select {
    width: 100%; min-height: 56px; padding: 0 14px;
    border: 1px solid var(--border-control); border-radius: 14px;
    background: var(--surface); color: var(--text-primary); font: 1rem system-ui, sans-serif;
  }
  .button {
    display: grid; place-items: center; min-height: 52px; padding: 8px 22px;
    border: 0; border-radius: 16px; background: var(--brand); color: var(--on-brand);
    font: 500 1rem system-ui, sans-serif; text-decoration: none; cursor: pointer;
  }
  .button:active { transform: scale(0.98); }
  .button.danger { background: var(--danger-foreground); color: var(--surface); }
  .button.tint { background: var(--brand-tint); color: var(--brand-foreground); }

  .success { --foreground: var(--success-foreground); --tint: var(--success-tint); }
  .warning { --foreground: var(--warning-foreground); --tint: var(--warning-tint); }
  .danger { --foreground: var(--danger-foreground); --tint: var(--danger-tint); }
  .notice {
    padding: 12px 14px; border-radius: 14px;
    background: var(--tint); color: var(--foreground); font-size: 0.875rem;
  }
  .status { justify-items: center; padding-bottom: 8px; text-align: center; }
  .status svg {
    width: 120px; height: 120px; padding: 20px; border: 20px solid var(--tint); border-radius: 50%;
    fill: none; stroke: var(--foreground); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
  }
`;
