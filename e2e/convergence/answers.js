/** A rep's taps inside a visit. Each generator records in the ledger what the app has saved. */
import { randomUUID } from 'node:crypto';
import { listCategories } from '../../src/domain/configSnapshot';
import { getPhotoPath } from '../../src/domain/filePaths';
import { setFormAnswer } from '../../src/domain/formAnswers';
import {
  createFacingsField,
  createPriceField,
  createTotalField,
  createUnitsField,
} from '../../src/domain/numberFields';
import {
  setPlanogramAnswer,
  setPopCorrect,
  updateMissionAnswer,
  updatePlacement,
} from '../../src/domain/visitDocument';
import {
  addVisitPhoto,
  editVisit,
  removeVisitPhoto,
} from '../../src/store/captureThunks';
import { settleTyping, typeValue } from '../../src/store/numberEntryThunks';
import { selectVisitDocument } from '../../src/store/visitSelectors';
import { save } from './actor';
import { hashContent, recordEntry } from './ledger';

const GRAY_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** Returns a valid JPEG whose comment segment holds `text`. */
function createJpeg(text) {
  return Buffer.concat([
    GRAY_JPEG.subarray(0, 2),
    Buffer.of(0xff, 0xfe, 0, text.length + 2),
    Buffer.from(text),
    GRAY_JPEG.subarray(2),
  ]);
}

/** `visit` is the ledger's entry of a visit that is checked in on `phone`. */
export function createAnswerSteps({ random, countEvent }, phone, visit) {
  const getDocument = () => phone.select(selectVisitDocument, visit.id);
  const snapshot = getDocument().configSnapshot;

  const saveEdit = (edit, ...args) =>
    save(editVisit(visit.id, visitDocument => edit(visitDocument, ...args)));

  function* saveNumber(field, value, entryValues) {
    yield* save(async dispatch => {
      await dispatch(typeValue(visit.id, field, value));
      dispatch(settleTyping());
    });
    recordEntry(visit, field.listName, field.key, entryValues);
  }

  function* takePhoto({ ownerType, ownerId = null, ownerKey = null }) {
    const id = randomUUID();
    const owner = { ownerType, ownerId, ownerKey };
    const jpeg = createJpeg(id);
    visit.photoHashes[id] = hashContent(jpeg);
    const isFinished = yield async dispatch => {
      const path = getPhotoPath(phone.user.id, id);
      await phone.files.writeBlob(path, new Blob([jpeg]));
      const takenAt = new Date().toISOString();
      await dispatch(addVisitPhoto(visit.id, { ...owner, id, takenAt }));
    };
    if (isFinished || getDocument().photos.some(photo => photo.id === id)) {
      recordEntry(visit, 'photos', id, owner);
    } else {
      yield* takePhoto(owner);
    }
  }

  function* retakePhoto() {
    const [id, owner] = random.drawItem(Object.entries(visit.entries.photos));
    yield* save(removeVisitPhoto(visit.id, id));
    delete visit.entries.photos[id];
    yield* takePhoto(owner);
    countEvent('retakenPhoto');
  }

  function* countProduct(product) {
    const facings = random.drawInteger(0, 9);
    yield* saveNumber(createFacingsField(product), facings, {
      facings,
      available: facings > 0,
    });
    if (product.minStock > 0) {
      const units = random.drawInteger(0, 999);
      yield* saveNumber(createUnitsField(product), units, { units });
    }
    if (product.suggestedPrice !== null) {
      const price = (random.drawInteger(100, 999) / 100).toFixed(2);
      yield* saveNumber(createPriceField(product), price, { price });
    }
  }

  function* countShelf() {
    for (const product of snapshot.products) {
      yield* countProduct(product);
    }
    for (const category of listCategories(snapshot)) {
      const totalFacings = random.drawInteger(100, 999);
      yield* saveNumber(createTotalField(category), totalFacings, {
        totalFacings,
      });
      yield* takePhoto({ ownerType: 'shelf', ownerKey: category });
    }
  }

  function* answerChecklists() {
    for (const { id } of snapshot.planogramItems) {
      const compliant = random.drawBoolean();
      yield* saveEdit(setPlanogramAnswer, id, compliant);
      recordEntry(visit, 'planogramAnswers', id, { compliant });
      yield* takePhoto({ ownerType: 'planogram' });
    }
    for (const { id } of snapshot.popMaterials) {
      const correct = random.drawBoolean();
      yield* saveEdit(setPopCorrect, id, correct);
      recordEntry(visit, 'popAnswers', id, { present: true, correct });
      yield* takePhoto({ ownerType: 'pop', ownerId: id });
    }
  }

  function* addPlacement() {
    const id = randomUUID();
    const values = {
      type: 'end_cap',
      productIds: [random.drawItem(snapshot.products).id],
      facings: random.drawInteger(1, 99),
    };
    yield* saveEdit(updatePlacement, id, values);
    recordEntry(visit, 'placements', id, values);
    yield* takePhoto({ ownerType: 'placement', ownerId: id });
  }

  function* fillForm(form) {
    const answers = {
      comment: `Réassort ${random.drawInteger(0, 1e6)} 🥤`,
      temperature: random.drawInteger(-40, 80) / 4,
    };
    for (const [fieldId, value] of Object.entries(answers)) {
      yield* saveEdit(setFormAnswer, form, fieldId, value);
    }
    const { id, formVersion } = form;
    recordEntry(visit, 'formResponses', id, { formVersion, answers });
  }

  function* answerMission({ id, requiresPhoto }) {
    const done = random.drawBoolean();
    const values = { done, note: `Note ${random.drawInteger(0, 1e6)}` };
    yield* saveEdit(updateMissionAnswer, id, values);
    recordEntry(visit, 'missionAnswers', id, values);
    if (done && requiresPhoto) {
      yield* takePhoto({ ownerType: 'mission', ownerId: id });
    }
    countEvent('missionAnswer');
  }

  function* answerOtherTasks() {
    yield* answerChecklists();
    if (random.drawBoolean(0.3)) {
      yield* addPlacement();
    }
    for (const form of snapshot.forms) {
      yield* fillForm(form);
    }
    for (const mission of snapshot.missions) {
      yield* answerMission(mission);
    }
  }

  function* correctAnswers() {
    yield* countProduct(random.drawItem(snapshot.products));
    if (random.drawBoolean()) {
      yield* retakePhoto();
    }
  }

  return { countShelf, answerOtherTasks, correctAnswers };
}
