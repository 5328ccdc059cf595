/** The panel's switches, which are also URL parameters. The first value is the default. */
export const SWITCHES = {
  access: {
    label: 'Photo access',
    values: ['undetermined', 'full', 'partial', 'denied'],
  },
  billing: {
    label: 'Billing',
    values: ['succeed', 'pending', 'fail', 'cancel', 'offline'],
  },
  premium: { label: 'Premium', values: ['off', 'on'] },
  deletion: {
    label: 'Deletion fault',
    values: ['none', 'partial', 'error', 'hang'],
  },
  storage: { label: 'Storage', values: ['free', 'full'] },
  os: { label: 'System', values: ['android', 'ios'] },
  latency: { label: 'Latency in ms', values: ['120', '0', '1000'] },
  library: {
    label: 'Library',
    values: ['sample', 'large', 'unique'],
    needsReload: true,
  },
  textScale: {
    label: 'Text scale',
    values: ['1', '1.3', '2'],
    needsReload: true,
  },
};

const SWITCH_KEY_PREFIX = 'switch/';

export function saveSwitch(name, value) {
  const { values } = SWITCHES[name];
  if (!values.includes(value)) {
    throw new Error(
      `Switch ${name} must be one of ${values.join(', ')}; got "${value}"`,
    );
  }
  localStorage.setItem(SWITCH_KEY_PREFIX + name, value);
}

/** Applies the URL parameters once, so that a reload acts as a restart, and returns every switch. */
export function loadSwitches() {
  const query = new URLSearchParams(window.location.search);
  if (query.has('reset')) localStorage.clear();
  query.forEach((value, name) => {
    if (name in SWITCHES) saveSwitch(name, value);
  });
  window.history.replaceState(null, '', window.location.pathname);

  return Object.fromEntries(
    Object.entries(SWITCHES).map(([name, { values }]) => [
      name,
      localStorage.getItem(SWITCH_KEY_PREFIX + name) ?? values[0],
    ]),
  );
}
