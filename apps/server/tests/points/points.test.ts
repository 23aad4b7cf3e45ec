import { describe, expect, it } from 'vitest';

import { createReadyContext } from '../support/contexts.js';
import { useTestServer } from '../support/test-server.js';
import { listTodos } from '../support/todos.js';
import { createUser } from '../support/users.js';

useTestServer();

async function createSalesCall() {
  const owner = await createUser();
  const context = await createReadyContext({ owner, type: 'sales_call' });
  const addPoint = (fields: object) =>
    owner.api
      .post(`/contexts/${context.id}/points`)
      .send({ text: 'Call Dana', sourceSegmentId: context.segments[0]?.id, ...fields });
  return { owner, context, addPoint };
}

describe('POST /contexts/:id/points', () => {
  it('adds a summary point to the requested section', async () => {
    const { addPoint } = await createSalesCall();

    const response = await addPoint({ kind: 'summary', section: 'objections' });

    expect(response.body).toMatchObject({ text: 'Call Dana', section: 'objections' });
  });

  it('refuses a section of another type', async () => {
    const { addPoint } = await createSalesCall();

    const response = await addPoint({ kind: 'summary', section: 'blockers' });

    expect(response.body.error.code).toBe('invalid_section');
  });

  it("makes a commitment without ownerSpeakerId the user's to-do", async () => {
    const { owner, addPoint } = await createSalesCall();

    await addPoint({ kind: 'commitment', dueDate: '2027-02-01' });

    expect(await listTodos(owner)).toMatchObject([{ text: 'Call Dana', dueDate: '2027-02-01' }]);
  });

  it("creates no to-do for another speaker's commitment", async () => {
    const { owner, context, addPoint } = await createSalesCall();

    await addPoint({ kind: 'commitment', ownerSpeakerId: context.speakers[0]?.id }).expect(200);

    expect(await listTodos(owner)).toEqual([]);
  });

  it('refuses the sourceSegmentId of another context', async () => {
    const { owner, addPoint } = await createSalesCall();
    const otherContext = await createReadyContext({ owner });

    const response = await addPoint({
      kind: 'decision',
      sourceSegmentId: otherContext.segments[0]?.id,
    });

    expect(response.status).toBe(404);
  });
});

describe('PATCH /points/:id', () => {
  it('reopens a completed to-do', async () => {
    const { owner, addPoint } = await createSalesCall();
    const { body: point } = await addPoint({ kind: 'commitment' });
    await owner.api.patch(`/points/${point.id}`).send({ done: true });

    await owner.api.patch(`/points/${point.id}`).send({ done: false });

    expect(await listTodos(owner)).toMatchObject([{ done: false, doneAt: null }]);
  });

  it('clears a due date', async () => {
    const { owner, addPoint } = await createSalesCall();
    const { body: point } = await addPoint({ kind: 'commitment', dueDate: '2027-02-01' });

    const response = await owner.api.patch(`/points/${point.id}`).send({ dueDate: null });

    expect(response.body.dueDate).toBeNull();
  });

  it('refuses to complete a decision', async () => {
    const { owner, addPoint } = await createSalesCall();
    const { body: point } = await addPoint({ kind: 'decision' });

    const response = await owner.api.patch(`/points/${point.id}`).send({ done: true });

    expect(response.body.error.code).toBe('not_a_commitment');
  });
});
