import type { User } from '@mendshift/contract/auth';
import { Client } from './client';
import { TestSocket } from './socket';
import type { World } from './world';

/** Someone signed in on one device. */
export class Person extends Client {
  readonly id: string;
  readonly email: string;
  readonly pushToken: string;

  constructor(
    readonly world: World,
    readonly token: string,
    readonly user: User,
    server: { url: string } = world,
  ) {
    super(server, { authorization: `Bearer ${token}` });
    this.id = user.id;
    this.email = user.email;
    this.pushToken = `device-${token}`;
  }

  /** The same device, talking to another server. */
  on(server: { url: string }) {
    return new Person(this.world, this.token, this.user, server);
  }

  openSocket() {
    return TestSocket.open(this.server.url, this.token);
  }

  async registerForPush(platform = 'ios') {
    const { status } = await this.request('PUT', '/me/push-token', {
      token: this.pushToken,
      platform,
    });
    if (status >= 400)
      throw new Error(`Registering for push answered ${status}`);
    return this;
  }

  /** Removes and returns the emails sent to this person so far. */
  takeEmails() {
    return this.world.mail.take(this.email);
  }

  /** Removes and returns the pushes sent to this device so far. */
  takePushes() {
    return this.world.takePushes(this.pushToken);
  }
}
