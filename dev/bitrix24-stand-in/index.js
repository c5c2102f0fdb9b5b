// Runs the Bitrix24 stand-in, so that the voice page can be tried without a portal.
const {startBitrix24StandIn} = require('./startBitrix24StandIn');

startBitrix24StandIn({port: 8481}).then(({url, createWebhookUrl}) => {
  console.log(`BITRIX24_URL=${url}`);
  console.log(`Webhook for the sign-in form: ${createWebhookUrl('100')}`);
});
