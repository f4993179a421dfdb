/** The app, the server and the push relay listen on every interface, for phones. The rest stay on loopback. */
export const ports = {
  app: 8081,
  server: 4000,
  pushRelay: 4001,
  controls: 4002,
  smtp: 1025,
  mailbox: 1080,
};
