/** Sets a custom range of YYYY-MM-DD dates in the screen's DateRangePicker. */
async function selectDates(phone, from, to) {
  await phone.tap('Choose dates');
  await phone.tap(/^From/);
  await phone.fill('From', from);
  await phone.tap(/^To:/);
  await phone.fill('To', to);
  await phone.tap('Use these dates');
}

module.exports = { selectDates };
