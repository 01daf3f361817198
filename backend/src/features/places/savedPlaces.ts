import { MAX_SAVED_PLACES, savedPlacesApi } from '@ambufleet/core/api/places';
import { eq } from 'drizzle-orm';
import { savedPlaces } from '../../db/schema/places';
import type { Actor, Host } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { conflict, found } from '../../http/refusals';
import { visibleRow, visibleTo } from '../../http/scope';
import { edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';
import { eraseNotesAbout } from '../audit/record';
import type { OwnPlaces } from './ownPlaces';

const NOUN = 'saved place';

export function attachSavedPlaces(host: Host, own: OwnPlaces): void {
  const { db } = host.context;

  async function read(actor: Actor, id: string) {
    return found(
      await db
        .select()
        .from(savedPlaces)
        .where(visibleRow(actor, savedPlaces, id)),
      NOUN,
    );
  }

  function afterChange({ actor }: { actor: Actor }, id: string) {
    own.forget(actor.orgId);
    return read(actor, id);
  }

  host.route(savedPlacesApi.read, ({ actor, params }) => read(actor, params.id));

  host.route(savedPlacesApi.list, ({ actor, query }) =>
    pageByOffset(
      query,
      db
        .select()
        .from(savedPlaces)
        .where(visibleTo(actor, savedPlaces))
        .orderBy(savedPlaces.name, savedPlaces.id),
    ),
  );

  host.write(
    savedPlacesApi.create,
    audited('place_saved', async ({ actor, body }, tx) => {
      if ((await tx.$count(savedPlaces, visibleTo(actor, savedPlaces))) >= MAX_SAVED_PLACES) {
        throw conflict('too_many', `At most ${MAX_SAVED_PLACES} places can be saved. Delete one first.`);
      }
      return found(
        await tx
          .insert(savedPlaces)
          .values({ ...body, orgId: actor.orgId })
          .returning(),
        NOUN,
      ).id;
    }),
    afterChange,
  );

  host.write(
    savedPlacesApi.update,
    edited('place_changed', {
      // It may be a regular patient's home.
      personal: ['name', 'area', 'directions', 'lat', 'lon'],
      lock: async ({ actor, params }, tx) =>
        found(
          await tx
            .select()
            .from(savedPlaces)
            .where(visibleRow(actor, savedPlaces, params.id))
            .for('no key update'),
          NOUN,
        ),
      save: ({ body }, tx, { id }) =>
        tx
          .update(savedPlaces)
          .set({ ...body, id })
          .where(eq(savedPlaces.id, id)),
    }),
    afterChange,
  );

  host.write(
    savedPlacesApi.remove,
    audited('place_deleted', async ({ actor, params: { id } }, tx) => {
      found(
        await tx
          .delete(savedPlaces)
          .where(visibleRow(actor, savedPlaces, id))
          .returning(),
        NOUN,
      );
      await eraseNotesAbout(tx, id);
      return id;
    }),
    (call, id) => {
      own.forget(call.actor.orgId);
      return onlyId(call, id);
    },
  );
}
