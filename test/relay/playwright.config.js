import journeys from '../../playwright.config.js';

export default { ...journeys, testDir: '.', globalSetup: '../support/e2eSetup.js' };
