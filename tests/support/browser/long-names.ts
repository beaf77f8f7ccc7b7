/** Each is 80 characters long. */
export const LONG_NAMES = {
  asset:
    'Gunbalanya Community Cyclone Shelter and West Arnhem Regional Recreation Complex',
  contractor:
    'Arnhem Land and Groote Eylandt Remote Building, Plumbing and Electrical Services',
  event:
    'Victoria River, Timber Creek, Kalkarindji and Daguragu Wet Season Major Flooding',
  task: 'Inspect, pressure-test and retag all fire extinguishers, hose reels and hydrants',
  user: 'Alexandria Wilhelmina Konstantinopoulos-Featherstonehaugh de Vasconcelos Pereira',
};
