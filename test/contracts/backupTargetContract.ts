/** `createTarget` resolves to a new, empty target. */
export function defineBackupTargetContract({ test, expect }, createTarget) {
  function defineCase(title, runCase) {
    test(`BackupTarget ${title}`, async () => runCase(await createTarget()));
  }

  defineCase('reads a missing file as null', async (target) => {
    expect(await target.read('backup.json')).toBeNull();
  });

  defineCase('returns every byte value unchanged', async (target) => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

    await target.write('backup.json', bytes);

    expect(await target.read('backup.json')).toEqual(bytes);
  });

  defineCase('writes only the bytes of a view', async (target) => {
    await target.write('backup.json', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

    expect(await target.read('backup.json')).toEqual(Uint8Array.of(2, 3));
  });

  defineCase('replaces a file with shorter content', async (target) => {
    await target.write('backup.json', Uint8Array.of(1, 2, 3));

    await target.write('backup.json', Uint8Array.of(9));

    expect(await target.read('backup.json')).toEqual(Uint8Array.of(9));
  });

  defineCase('distinguishes an empty file from a missing one', async (target) => {
    await target.write('backup.json', new Uint8Array());

    expect(await target.read('backup.json')).toEqual(new Uint8Array());
  });

  defineCase('keeps files with different names apart', async (target) => {
    await target.write('backup.json', Uint8Array.of(1));
    await target.write('backup.md', Uint8Array.of(2));

    expect(await target.read('backup.json')).toEqual(Uint8Array.of(1));
    expect(await target.read('backup.previous.json')).toBeNull();
  });
}
