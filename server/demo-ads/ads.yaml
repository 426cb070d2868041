- id: boatyard
  image: boatyard.png
  alt: Pretend Boatyard. Hulls patched while you wait.
  link: /vehicles
  weight: 2

- id: race-night
  image: race-night.png
  alt: Pretend Race Night. Fridays at the docks. Bring your own tyres.
  link: /forum
  weight: 1
