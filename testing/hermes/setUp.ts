import type { TestProject } from 'vitest/node';
import { bundleForHermes } from './bundle';

/** Bundling is slow, so all the tests on Hermes share one script. */
export default async function setUp(project: TestProject) {
    project.provide('hermesScript', await bundleForHermes());
}
