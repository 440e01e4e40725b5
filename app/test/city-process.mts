// The real server, outside jest's React Native environment. It stops when its input closes.
import { startCity } from '../../server/test/city';

const city = await startCity({ mode: 'demo' });
console.log(city.url);
process.stdin.on('end', () => void city.stop()).resume();
