import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { randomInt, range } from 'es-toolkit';
import { build } from 'esbuild';
import { expect, onTestFinished } from 'vitest';

import { fetchProjectResults } from '@/dev/stack';

import { listOutboxItems, syncUntilIdle } from '../support/session/sessionActions';
import { createProject } from '../support/stack/projects';
import { test } from '../support/stack/stackTest';
import { buildQuestions, createTemplate } from '../support/stack/templates';

const KILL_COUNT = Number(process.env.CRASH_TEST_KILL_COUNT ?? 20);
const TIMEOUT_MS = 180_000 + KILL_COUNT * 5_000;
const MAX_SAVE_COUNT = 30;
const MAX_KILL_DELAY_MS = 10;
const QUESTIONS = buildQuestions(150, { type: 'text' });
const QUESTION_IDS = QUESTIONS.map((question) => question.id);

/** Returns the path of a bundle, which starts much faster than the TypeScript source. */
async function bundleProcess() {
  const directory = mkdtempSync(join(tmpdir(), 'bluetag-crash-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const outfile = join(directory, 'saveAnswersProcess.js');
  const entryPoints = [join(import.meta.dirname, 'saveAnswersProcess.ts')];
  await build({ entryPoints, outfile, bundle: true, platform: 'node' });
  return outfile;
}

/** Kills the process at a random moment, and returns the index of the last confirmed save. */
async function runUntilKilled(bundlePath, options) {
  const child = spawn(process.execPath, ['--no-warnings', bundlePath, JSON.stringify(options)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const killIndex = options.firstIndex + randomInt(MAX_SAVE_COUNT);
  let confirmedIndex;
  for await (const line of createInterface(child.stdout)) {
    confirmedIndex = Number(line);
    if (confirmedIndex === killIndex) {
      setTimeout(() => child.kill('SIGKILL'), randomInt(MAX_KILL_DELAY_MS));
    }
  }
  expect(await exit).toEqual([null, 'SIGKILL']);
  return confirmedIndex;
}

/** Reads a copy, so that the next process has to recover the original's write-ahead log. */
async function readStoredState(directory, emptyDevice) {
  cpSync(directory, emptyDevice.directory, { recursive: true });
  const session = await emptyDevice.sessionManager.getSession();
  const state = {
    integrityRows: await session.database.query('PRAGMA integrity_check'),
    answers: await session.database.query('SELECT questionId, value FROM answers'),
    items: await listOutboxItems(session),
  };
  await emptyDevice.dispose();
  return state;
}

/** Returns each question's latest value after the saves 0 to `lastIndex`, oldest first. */
function getExpectedAnswers(lastIndex) {
  return range(Math.max(0, lastIndex + 1 - QUESTION_IDS.length), lastIndex + 1).map((index) => ({
    questionId: QUESTION_IDS[index % QUESTION_IDS.length],
    value: String(index),
  }));
}

function sortByValue(answers) {
  return answers.toSorted((first, second) => first.value - second.value);
}

test(
  `every confirmed answer survives ${KILL_COUNT} kills and reaches the server`,
  { timeout: TIMEOUT_MS },
  async ({ stack, createDevice, createSyncedSession }) => {
    const templateId = await createTemplate(stack, QUESTIONS);
    const project = await createProject(stack, { templateId, checklistCount: 1, memberCount: 1 });
    const { directory, apiUrl, sessionManager } = (await createSyncedSession(project.members[0]))
      .device;
    await sessionManager.close();
    const bundlePath = await bundleProcess();
    const options = {
      directory,
      apiUrl,
      checklistId: project.checklistIds[0],
      questionIds: QUESTION_IDS,
    };

    let storedIndex = -1;
    for (let killCount = 0; killCount < KILL_COUNT; killCount += 1) {
      const confirmedIndex = await runUntilKilled(bundlePath, {
        ...options,
        firstIndex: storedIndex + 1,
      });

      const { integrityRows, answers, items } = await readStoredState(directory, createDevice());
      storedIndex = Math.max(...answers.map((answer) => Number(answer.value)));
      const expected = getExpectedAnswers(storedIndex);
      expect(integrityRows).toEqual([{ integrity_check: 'ok' }]);
      // The kill can fall between a commit and its confirmation.
      expect(storedIndex).toBeOneOf([confirmedIndex, confirmedIndex + 1]);
      expect(sortByValue(answers)).toEqual(expected);
      expect(
        items.map(({ payload }) => ({ questionId: payload.questionId, value: payload.content })),
      ).toEqual(expected);
    }

    await syncUntilIdle(await sessionManager.getSession());
    const { answers } = await fetchProjectResults(stack.integration, project.id);
    expect(sortByValue(answers)).toMatchObject(getExpectedAnswers(storedIndex));
  },
);
