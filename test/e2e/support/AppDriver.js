// The first request makes Metro build the bundle.
const BUNDLE_TIMEOUT_MS = 600_000;
const ANIMATION_DELAY_MS = 700;
const SCROLL_STEP = 250;
const MAX_SCROLL_STEPS = 200;

/** Uses the app as a screen reader user would: by role and label alone. */
class AppDriver {
  /** Console warnings, console errors and uncaught exceptions. */
  problems = [];

  constructor(page, session, switches) {
    this.page = page;
    this.session = session;
    this.switches = switches;
    page.on('pageerror', error => this.problems.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type()))
        this.problems.push(message.text());
    });
  }

  /** Opens a fresh install with the given panel switches. */
  async open(switches) {
    const query = new URLSearchParams({
      reset: '',
      latency: '0',
      ...this.switches,
      ...switches,
    });
    await this.page.goto(`/?${query}`, { timeout: BUNDLE_TIMEOUT_MS });
    await this.page.getByRole('heading').first().waitFor();
  }

  async restart() {
    await this.page.reload();
  }

  find(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  /** Scrolls down until a virtualized list renders the control. */
  async scrollTo(name, role) {
    const control = this.find(name, role);
    for (let step = 0; step < MAX_SCROLL_STEPS; step += 1) {
      const isFound = await control
        .waitFor({ timeout: step === 0 ? 2000 : 100 })
        .then(
          () => true,
          () => false,
        );
      if (isFound) break;
      await this.scrollBy(SCROLL_STEP);
    }
    await control.scrollIntoViewIfNeeded();
    return control;
  }

  async scrollBy(distance) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  async tap(name, role) {
    await (await this.scrollTo(name, role)).click();
  }

  waitForText(text) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  waitForAnimations() {
    return this.page.waitForTimeout(ANIMATION_DELAY_MS);
  }

  waitForScreen(title) {
    return this.find(title, 'heading').waitFor();
  }

  /** Runs `script` in the page with the `DevDevice`. */
  async controlDevice(script) {
    await this.page.evaluate(
      script,
      await this.page.evaluateHandle('window.device'),
    );
  }

  async startPremiumScan() {
    await this.tap('Start scan');
    await this.waitForScreen('Scan options');
    await this.tap('Start scan');
  }

  /** Opens a fresh install with full access, and scans. */
  async openResults(switches = {}) {
    await this.open({ access: 'full', ...switches });
    await (switches.premium ? this.startPremiumScan() : this.tap('Start scan'));
    await this.waitForScreen('Results');
  }

  async openReview() {
    await this.tap('Review deletion');
    await this.waitForText('to recover');
  }

  /** Taps Delete on Review and answers the system dialog. */
  async deleteFiles(answer = 'Allow') {
    await this.tap(/^Delete [\d,]+ files?$/);
    await this.tap(answer);
    await this.waitForScreen('Outcome');
  }
}

module.exports = { AppDriver };
