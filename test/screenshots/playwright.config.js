// The tour needs a stack with only the sample data, so it runs apart from the journeys.
import config from '../../playwright.config.js';

export default { ...config, testDir: '.', globalSetup: '../support/e2eSetup.js', projects: undefined };
