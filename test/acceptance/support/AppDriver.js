import {expect} from '@playwright/test';
import {getPointIn, readScreen} from './screenPixels';

const DEFAULT_QUERY = {camera: 'sample', fps: 10};

export class AppDriver {
  constructor(page, devTools) {
    this.page = page;
    this.devTools = devTools;
  }

  /** Launches the app, or relaunches it with what it has stored. */
  async launch(query = {}) {
    await this.page.goto(
      `/?${new URLSearchParams({...DEFAULT_QUERY, ...query})}`,
    );
    await this.page
      .locator('[role=button], canvas')
      .first()
      .waitFor({timeout: 120_000});
  }

  /** Launches with camera access granted and `records` in storage. */
  async openStudio({records = {}, scene, ...query} = {}) {
    // A blank page gives access to the origin's storage without the app.
    await this.page.route(
      '/blank',
      route =>
        route.fulfill({
          contentType: 'text/html',
          body: '<link rel=icon href=data:,>',
        }),
      {times: 1},
    );
    await this.page.goto('/blank');
    await this.page.evaluate(initialRecords => {
      localStorage.setItem('dev.cameraAccess.granted', 'granted');
      for (const [key, data] of Object.entries(initialRecords)) {
        localStorage.setItem(key, JSON.stringify({version: 1, data}));
      }
    }, records);
    await this.launch(query);
    await (scene ? this.setScene(scene) : this.waitForFrames());
  }

  async setScene(draw) {
    await this.page.evaluate(
      `void Object.assign(devControls.camera.scene, {hasMotion: false, drawBackdrop: ${draw}})`,
    );
    await this.waitForFrames();
  }

  readCounters() {
    return this.page.evaluate(() => window.counters);
  }

  async waitForFrames(frameCount = 3) {
    const {drawnFrames} = await this.readCounters();
    await this.page.waitForFunction(
      count => window.counters.drawnFrames >= count,
      drawnFrames + frameCount,
    );
  }

  getControl(label) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  getText(text) {
    return this.page.getByText(text).filter({visible: true});
  }

  async tap(...labels) {
    for (const label of labels) {
      await this.getControl(label).last().tap();
      await this.waitForSheet();
    }
  }

  // Playwright would scroll the screen to reach a sheet that is still opening.
  async waitForSheet() {
    await this.page.waitForFunction(() =>
      [...document.querySelectorAll('[role=dialog]')].every(
        sheet => sheet.getBoundingClientRect().bottom < window.innerHeight + 1,
      ),
    );
  }

  /** `points` lists every finger that is down, or for `touchEnd` those to lift. */
  sendTouch(type, ...points) {
    return this.devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({id, ...point})),
    });
  }

  async startDrag(start, end) {
    await this.sendTouch('touchStart', start);
    for (const fraction of [0.25, 0.5, 0.75, 1]) {
      await this.sendTouch('touchMove', {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
    }
  }

  async drag(start, end) {
    await this.startDrag(start, end);
    await this.sendTouch('touchEnd');
  }

  /** Drags a horizontal slider to `fraction` of its length. */
  async setSlider(label, fraction) {
    const bounds = await this.page
      .getByRole('slider', {name: label})
      .boundingBox();
    await this.drag(
      getPointIn(bounds, 0.5, 0.5),
      getPointIn(bounds, fraction, 0.5),
    );
  }

  async rotateDevice() {
    const {width, height} = this.page.viewportSize();
    await this.page.setViewportSize({width: height, height: width});
  }

  setSafeAreaInsets(insets) {
    return this.devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
  }

  async importPhoto(buffer, buttonLabel = 'Use a photo') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getControl(buttonLabel).tap();
    await (
      await fileChooser
    ).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
  }

  async captureFrame() {
    const getReferenceId = () =>
      this.page.evaluate(
        () => devControls.store.getState().session.referenceStudyId,
      );
    const previousId = await getReferenceId();
    await this.tap('Capture');
    await expect.poll(getReferenceId).not.toBe(previousId);
    await expect(this.getText('Saved')).toBeVisible();
  }

  listFiles(directory) {
    return this.page.evaluate(
      async path =>
        (await devControls.files.listFiles(path)).map(file => file.name),
      directory,
    );
  }

  /** Retries `assertion` on new screenshots until it passes, and returns its result. */
  async expectScreen(assertion) {
    let result;
    await expect(async () => {
      result = await assertion(await readScreen(this.page));
    }).toPass();
    return result;
  }

  async findBounds(matches) {
    await this.waitForFrames();
    return this.expectScreen(screen => screen.findBounds(matches));
  }
}
