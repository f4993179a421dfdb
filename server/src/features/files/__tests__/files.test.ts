import { readFileSync } from 'node:fs';
import { filesRoutes, maxFileBytes } from '@mendshift/contract/files';
import jpeg from 'jpeg-js';
import { describe, expect } from 'vitest';
import { test, type Person } from '#test';
import { blankPdf, tryUpload, uploadFile } from '#test/scenarios/files';
import { aClinician } from '#test/scenarios/people';

const sample = (name: string) => readFileSync(new URL(name, import.meta.url));
const download = (person: Person, file: { id: string }) =>
  person.attempt(filesRoutes.downloadFile, { params: { id: file.id } });

describe('uploading', () => {
  test('keeps the name and the bytes', async ({ world }) => {
    const dana = await world.signIn('clinician');
    const file = await uploadFile(dana, { name: 'Certificación 執照.pdf' });
    expect(file).toMatchObject({
      name: 'Certificación 執照.pdf',
      mime: 'application/pdf',
      sizeBytes: blankPdf.length,
      url: `/api/files/${file.id}`,
    });

    const { bytes, headers } = await download(dana, file);
    expect(bytes).toEqual(blankPdf);
    expect(headers.get('content-disposition')).toBe(
      "attachment; filename*=UTF-8''Certificaci%C3%B3n%20%E5%9F%B7%E7%85%A7.pdf",
    );
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test("takes the name from its own field, since phones encode the part's", async ({
    world,
  }) => {
    const form = new FormData();
    form.append('name', 'Certificación "BLS".pdf');
    form.append(
      'file',
      new Blob([blankPdf]),
      'Certificaci%C3%B3n%20%22BLS%22.pdf',
    );
    const { body } = await (
      await world.signIn('clinician')
    ).request('POST', '/files', form);
    expect(body.name).toBe('Certificación "BLS".pdf');
  });

  test('judges a file by its content, and ends its name to match', async ({
    world,
  }) => {
    const dana = await world.signIn('clinician');
    for (const [source, given, name, mime] of [
      ['photo.jpg', 'IMG_0042.JPEG', 'IMG_0042.JPEG', 'image/jpeg'],
      ['photo.png', 'scan.pdf', 'scan.png', 'image/png'],
      ['photo.webp', 'license v1.2', 'license v1.2.webp', 'image/webp'],
      [
        'photo.png',
        `${'𠮷'.repeat(200)}.png`,
        `${'𠮷'.repeat(150)}.png`,
        'image/png',
      ],
    ] as const) {
      expect(
        await uploadFile(dana, { name: given, content: sample(source) }),
      ).toMatchObject({ name, mime });
    }
  });

  test('turns a HEIC photo into a JPEG of the same picture', async ({
    world,
  }) => {
    const dana = await world.signIn('clinician');
    const file = await uploadFile(dana, {
      name: 'IMG_0042.HEIC',
      content: sample('photo.heic'),
    });
    expect(file).toMatchObject({ name: 'IMG_0042.jpg', mime: 'image/jpeg' });

    const { width, height, data } = jpeg.decode(
      (await download(dana, file)).bytes,
    );
    const [red = 0, , blue = 0] = data;
    expect({ width, height }).toEqual({ width: 96, height: 64 });
    expect(red - blue, 'the top is gold').toBeGreaterThan(200);
  });

  test('says why a file is refused, and stores nothing', async ({ world }) => {
    const dana = await world.signIn('clinician');
    for (const [content, status, code] of [
      [Buffer.alloc(0), 400, 'file_empty'],
      [
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
        415,
        'file_type',
      ],
      [Buffer.concat([blankPdf], maxFileBytes + 1), 413, 'file_too_large'],
      [sample('photo.heic').subarray(0, 200), 415, 'photo_unreadable'],
      [sample('26-megapixels.heic'), 413, 'photo_too_large'],
    ] as const) {
      expect(await tryUpload(dana, { content })).toMatchObject({
        status,
        body: { code },
      });
    }
    expect((await dana.request('POST', '/files', {})).body.code).toBe(
      'file_missing',
    );
    expect(await world.db.selectFrom('files').select('id').execute()).toEqual(
      [],
    );
  });

  test('takes a file of exactly 10 MB', async ({ world }) => {
    const file = await uploadFile(await world.signIn('clinician'), {
      content: Buffer.concat([blankPdf], maxFileBytes),
    });
    expect(file.sizeBytes).toBe(maxFileBytes);
  });

  test('stops at 20 files, also when they come at once', async ({ world }) => {
    const dana = await world.signIn('clinician');
    const answers = await Promise.all(
      Array.from({ length: 23 }, () => tryUpload(dana)),
    );
    expect(
      answers
        .filter(({ status }) => status !== 200)
        .map(({ body }) => body.message),
    ).toEqual(Array(3).fill('You can keep up to 20 files. Remove one first.'));
  });
});

test('a file goes only to its owner and to verifiers', async ({ world }) => {
  const file = await uploadFile(await world.signIn('clinician'));
  const other = await world.signIn('clinician');
  expect((await download(other, file)).status).toBe(404);
  expect((await download(await world.signIn('facility'), file)).status).toBe(
    404,
  );
  expect(
    (await other.refusal(filesRoutes.deleteFile, { params: file })).status,
  ).toBe(404);
  expect((await download(await world.signIn('admin'), file)).status).toBe(200);
});

describe('an upload that nothing uses', () => {
  test('can be deleted, and one on a license cannot', async ({ world }) => {
    const dana = await aClinician(world);
    const onLicense = await world.db
      .selectFrom('files')
      .select('id')
      .executeTakeFirstOrThrow();
    const loose = await uploadFile(dana);

    await dana.call(filesRoutes.deleteFile, { params: loose });
    expect((await download(dana, loose)).status).toBe(404);
    expect(
      await dana.refusal(filesRoutes.deleteFile, { params: onLicense }),
    ).toMatchObject({ status: 409, code: 'file_in_use' });
  });

  test('is pruned after a day', async ({ world }) => {
    const dana = await aClinician(world);
    const onLicense = await world.db
      .selectFrom('files')
      .select('id')
      .executeTakeFirstOrThrow();
    const loose = await uploadFile(dana);

    await world.advance({ hours: 23 });
    expect((await download(dana, loose)).status).toBe(200);
    await world.advance({ hours: 1 });
    expect((await download(dana, loose)).status).toBe(404);
    expect((await download(dana, onLicense)).status).toBe(200);
  });
});
