import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  createFilledPhone,
  createPhone,
  exportArchive,
  LUNCH,
  replaceInEntry,
  restoreArchive,
  takeSnapshot,
} from '../support/backup';

let archiveBytes;
let phone;
let initialSnapshot;

/** Holds an older version of an exported meal, so that a partial restore would be visible. */
function createTargetPhone() {
  const updatedAt = '2027-01-01T00:00:00.000Z';
  return createPhone({ meals: [{ ...LUNCH, notes: 'older', photoUri: null, updatedAt }] });
}

beforeEach(async () => {
  archiveBytes = await exportArchive(await createFilledPhone());
  phone = await createTargetPhone();
  initialSnapshot = await takeSnapshot(phone);
});

function removeEntry(name) {
  const { [name]: _removed, ...entries } = unzipSync(archiveBytes);
  return zipSync(entries);
}

async function expectRejection(bytes, code) {
  await expect(restoreArchive(phone, bytes)).rejects.toMatchObject({ code });
  expect(await takeSnapshot(phone)).toEqual(initialSnapshot);
}

describe('changes nothing', () => {
  it.each([
    ['an empty file', new Uint8Array()],
    ['a CSV file', strToU8('time,glucose\n')],
    ['another ZIP file', zipSync({ 'notes.txt': Uint8Array.of(1) })],
  ])('for %s', (_name, bytes) => expectRejection(bytes, 'not_an_export'));

  it('for a newer version', () =>
    expectRejection(
      replaceInEntry(archiveBytes, 'farro.json', '"version":1', '"version":2'),
      'newer_version',
    ));

  it.each(['meals/00001.json', 'readings/00001.json', 'media/lunch.jpg'])(
    'without the entry %s',
    (name) => expectRejection(removeEntry(name), 'damaged'),
  );

  it.each([
    ['meals/00001.json', '"portionG":150', '"portionG":5001'],
    ['meals/00001.json', '"id":"lunch"', '"id":"../../lunch"'],
    ['meals/00001.json', '"jpg"', '"jpg/../../photo"'],
    ['readings/00002.json', ',40]', ',601]'],
    ['readings/00001.json', '{', '['],
    ['farro.json', '"mmol/L"', '"g/L"'],
  ])('when %s has %s replaced by %s', (...replacement) =>
    expectRejection(replaceInEntry(archiveBytes, ...replacement), 'damaged'),
  );

  it('for a truncated archive', async () => {
    for (let length = archiveBytes.length - 1; length >= 4; length -= 23) {
      await expectRejection(archiveBytes.slice(0, length), 'damaged');
    }
  });

  it.each([/insert into "meals"/, /insert into "glucose_readings"/, /COMMIT/])(
    'when the statement %s fails',
    async (pattern) => {
      phone.services.databaseFiles.failStatements(pattern);

      await expect(restoreArchive(phone, archiveBytes)).rejects.toThrow();

      expect(await takeSnapshot(phone)).toEqual(initialSnapshot);
    },
  );

  it('when a file is only partly written', async () => {
    const { writeFile } = phone.services.persistentFiles;
    phone.services.persistentFiles.writeFile = async (path) => {
      await writeFile(path, 'partial');
      throw new Error('No space left');
    };

    await expect(restoreArchive(phone, archiveBytes)).rejects.toThrow('No space left');

    expect(await takeSnapshot(phone)).toEqual(initialSnapshot);
  });

  it('when it is aborted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(restoreArchive(phone, archiveBytes, options)).rejects.toThrow('aborted');

    expect(await takeSnapshot(phone)).toEqual(initialSnapshot);
  });
});

it('restores everything or nothing, whichever byte is corrupted', async () => {
  await restoreArchive(phone, archiveBytes);
  const snapshotsByOutcome = {
    restored: await takeSnapshot(phone),
    damaged: initialSnapshot,
    not_an_export: initialSnapshot,
  };

  for (let offset = 0; offset < archiveBytes.length; offset += 7) {
    const targetPhone = await createTargetPhone();
    const corruptedBytes = archiveBytes.with(offset, archiveBytes[offset] ^ 0x10);

    const outcome = await restoreArchive(targetPhone, corruptedBytes).then(
      () => 'restored',
      (error) => error.code,
    );

    expect(await takeSnapshot(targetPhone)).toEqual(snapshotsByOutcome[outcome]);
  }
});

it('writes no file for an entry that no meal refers to', async () => {
  const writeFile = jest.spyOn(phone.services.persistentFiles, 'writeFile');
  const content = Uint8Array.of(1);

  await restoreArchive(
    phone,
    zipSync({ ...unzipSync(archiveBytes), '../outside.jpg': content, 'media/extra.jpg': content }),
  );

  expect(writeFile.mock.calls.map(([path]) => path)).toEqual([
    'accounts/user/media/draft.m4a',
    'accounts/user/media/lunch.jpg',
  ]);
});
