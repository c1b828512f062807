import { addHike } from '../../test/support/builders';
import { createTestContext } from '../../test/support/testContext';
import { findHike } from './hike.repository';

test.each([
    ['a NUL', 'a\0b', 'a\ufffdb'],
    ['a lone surrogate', `${'a'.repeat(50)}\ud83d`, `${'a'.repeat(50)}\ufffd`],
    ['an emoji', 'a🏔b', 'a🏔b'],
])('text with %s keeps its length when it is stored', async (_name, notes, expectedNotes) => {
    const context = createTestContext();
    const { id } = await addHike(context, { notes });

    expect((await context.journal.read((sql) => findHike(sql, id))).notes).toBe(expectedNotes);
});
