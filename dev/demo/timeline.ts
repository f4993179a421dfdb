import { after, type Span } from '../../server/src/platform/clock';
import type { World } from '../../server/test/world';

/** Yields the time of its next steps, counted from the moment of seeding. */
export type Story = AsyncGenerator<Span, void>;

/** Plays stories side by side in order of time, so that inboxes and histories read as they would have happened. */
export async function play(
  world: World,
  now: Date,
  stories: Story[],
): Promise<void> {
  const waiting = stories.map((story) => ({ story, at: world.now }));
  for (let turn = waiting.shift(); turn; turn = waiting.shift()) {
    world.now = turn.at;
    const { done, value } = await turn.story.next();
    if (!done) waiting.push({ story: turn.story, at: after(now, value) });
    waiting.sort((a, b) => a.at.getTime() - b.at.getTime());
  }
}
