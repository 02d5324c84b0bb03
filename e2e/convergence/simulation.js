/* eslint-env jest */
import { syncNow } from '../../src/store/sessionThunks';
import { selectQueueItems } from '../../src/store/syncSlice';
import { createActivity } from './activity';
import { createCatalog, getDateFromToday, suggestMissions } from './catalog';
import { createEventCounts } from './eventCounts';
import { createFaultyNetwork } from './faultyNetwork';
import { createLedger } from './ledger';
import { checkPhone, checkServer } from './oracle';
import { createPhone } from './phone';
import { createRandom } from './random';
import { createRep } from './rep';
import { disconnectDatabase, killServer } from './serverFaults';
import { createSupervisor, isLateVisitDeletion } from './supervisor';

const REP_COUNT = 3;
const STEP_DURATION_MS = 2000;
const MAXIMUM_TAPS_PER_STEP = 4;
const RECOVERY_STEP_COUNT = 60;
const MAXIMUM_STEP_COUNT = 1000;
// The longest backoff, after the longest timeout.
const DRAIN_DURATION_MS = (15 + 3) * 60_000;
const DRAIN_INTERVAL_MS = 10_000;

async function repeatStepUntil(isDone, runStep, goal) {
  for (let stepCount = 0; !isDone(); stepCount += 1) {
    if (stepCount === MAXIMUM_STEP_COUNT) {
      throw new Error(`${MAXIMUM_STEP_COUNT} steps did not ${goal}.`);
    }
    await runStep();
  }
}

/** Creates an organization whose reps and supervisor each have a phone. */
export async function createSimulation(backend, seed) {
  const events = createEventCounts();
  const random = createRandom(seed);
  const activity = createActivity();
  const ledger = createLedger();
  const { countEvent } = events;
  const network = createFaultyNetwork({ random, activity, countEvent });
  let isStartingWork = false;
  const context = {
    backend,
    random,
    activity,
    ledger,
    network,
    countEvent,
    isStartingWork: () => isStartingWork,
  };

  const organization = await backend.createOrganization();
  await createCatalog(context, organization.supervisor);
  const actors = [];
  for (let index = 0; index < REP_COUNT; index += 1) {
    const phone = await createPhone(context, await organization.inviteUser());
    actors.push(createRep(context, phone));
  }
  const repIds = actors.map(rep => rep.phone.user.id);
  const supervisorPhone = await createPhone(context, organization.supervisor);
  actors.push(createSupervisor(context, supervisorPhone, repIds));
  const phones = actors.map(actor => actor.phone);

  async function runStep() {
    for (const actor of actors) {
      const tapCount = random.drawInteger(0, MAXIMUM_TAPS_PER_STEP);
      for (let index = 0; index < tapCount; index += 1) {
        await actor.takeTurn();
      }
    }
    jest.advanceTimersByTime(STEP_DURATION_MS);
    // The requests that are left in flight race with the next step's taps.
    await activity.waitForWork(random.drawInteger(0, phones.length));
  }

  async function runFaultyStep() {
    const phone = random.drawItem(phones);
    phone.setOnline(!random.drawBoolean(0.08));
    if (random.drawBoolean(0.12)) {
      phone.scheduleCrash(random.drawInteger(1, 40));
    } else if (random.drawBoolean(0.04)) {
      await phone.signOut();
    }
    await runStep();
  }

  function runUntilVisitCount(visitCount) {
    const isDone = () => ledger.visits.size >= visitCount;
    return repeatStepUntil(isDone, runFaultyStep, `start ${visitCount} visits`);
  }

  async function openApps() {
    for (const phone of phones) {
      phone.scheduleCrash(Infinity);
      phone.setOnline(true);
      await phone.openApp();
    }
    await activity.waitForWork();
  }

  /** Returns whether any user had something to do. */
  async function finishTasks() {
    const isIdle = () => actors.every(actor => !actor.isBusy());
    let hadTask = false;
    // A user who has just finished a task takes the next one on the following turn.
    for (;;) {
      for (const actor of actors) {
        await actor.takeTurn();
      }
      if (isIdle()) {
        return hadTask;
      }
      hadTask = true;
      await repeatStepUntil(isIdle, runStep, 'finish the started tasks');
    }
  }

  /** Advances the timers by DRAIN_DURATION_MS, without user input or live updates. */
  async function waitForRetries() {
    for (
      let timeMs = 0;
      timeMs < DRAIN_DURATION_MS;
      timeMs += DRAIN_INTERVAL_MS
    ) {
      await activity.waitForWork();
      jest.advanceTimersByTime(DRAIN_INTERVAL_MS);
    }
    await activity.waitForWork();
  }

  const listQueueItems = () =>
    phones.flatMap(phone => phone.select(selectQueueItems));

  /** Ends the faults with an outage, which the queues must recover from on their own. */
  async function recoverFromOutage() {
    isStartingWork = false;
    network.setMode('httpOnly');
    await openApps();
    network.setMode('down');
    await finishTasks();
    network.setMode('httpOnly');
    await waitForRetries();
    expect(listQueueItems().filter(item => !isLateVisitDeletion(item))).toEqual(
      [],
    );
  }

  /** Pulls, corrects the remaining rejected visits, and pulls again. */
  async function syncPhones() {
    do {
      await activity.waitForWork();
      await Promise.all(phones.map(phone => phone.runThunk(syncNow())));
      await waitForRetries();
    } while (await finishTasks());
    expect(listQueueItems()).toEqual([]);
  }

  let roundCount = 0;
  let isRestored = false;

  return {
    /** Runs at least `visitCount` more visits under faults, then lets every queue drain. */
    async runRound(visitCount, { onServerDown } = {}) {
      roundCount += 1;
      // A done mission returns only with a newer period.
      const periodEnd = getDateFromToday(roundCount - 100);
      await suggestMissions(backend, organization.supervisor, periodEnd);
      await openApps();
      isStartingWork = true;
      network.setMode('faulty');

      const startCount = ledger.visits.size;
      const serverFaults = [disconnectDatabase, killServer, disconnectDatabase];
      for (const [index, injectFault] of serverFaults.entries()) {
        await runUntilVisitCount(startCount + (visitCount * (index + 1)) / 4);
        await injectFault(context, runFaultyStep, onServerDown);
      }
      await runUntilVisitCount(startCount + visitCount);
      await repeatStepUntil(
        () => events.listMissingKinds().length === 0,
        runFaultyStep,
        'inject every kind of fault',
      );
      await recoverFromOutage();
      await syncPhones();
    },

    /** Restores `backend.backup`, and lets the phones find that out under faults. */
    async restoreServer() {
      await backend.killServer();
      await backend.backup.restore();
      await backend.restartServer();
      isRestored = true;
      network.setMode('faulty');
      for (let index = 0; index < RECOVERY_STEP_COUNT; index += 1) {
        await runFaultyStep();
      }
      await recoverFromOutage();
      await syncPhones();
    },

    /** Checks the server against the ledger, and the phones, also after a restart. */
    async checkConvergence() {
      await checkServer(context, organization, { isRestored });
      for (const phone of phones) {
        await checkPhone(phone);
        phone.closeApp();
        await phone.openApp();
        await checkPhone(phone);
      }
    },

    formatSummary() {
      const visits = [...ledger.visits.values()];
      const countEntries = listEntries =>
        visits.flatMap(listEntries).flatMap(Object.keys).length;
      const entryCount = countEntries(visit => Object.values(visit.entries));
      const photoCount = countEntries(visit => visit.entries.photos ?? []);
      const eventTexts = Object.entries(events.counts).map(
        ([kind, count]) => `${kind} ${count}`,
      );
      return (
        `Seed ${seed}: ${visits.length} visits, ${entryCount - photoCount} answers, ` +
        `${photoCount} photos, ${network.getRequestCount()} requests\n${eventTexts.join(', ')}\n`
      );
    },

    async stop() {
      phones.forEach(phone => phone.closeApp());
      network.setMode('down');
      jest.clearAllTimers();
      await activity.waitForWork();
    },
  };
}
