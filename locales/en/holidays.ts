export default {
  show: 'Korean holidays and lunar dates',
  showDetail: 'Sundays and public holidays are red in Calendar.',
  noData: 'Korean holidays for {{year}} are not available.',
  notLoaded: 'Korean holidays could not be loaded.',
};
