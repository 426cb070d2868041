# The vehicle repair helper. Replace these examples with your game's vehicles.
# A saved change is served within seconds.
#
# cost is a whole number in the game's money, with digits only: 12500.
# Put text in quotes if it holds " #".

air:
  - name: Light helicopter
    cost: 12500
    parts:
      - 2 rotor blades
      - 1 tail rotor bearing
      - 4 litres of turbine oil
    steps:
      - Land on a helipad and switch off the engine.
      - Wait until the rotor has stopped, then open the engine cover.
      - Replace the damaged blades and the tail rotor bearing.
      - Refill the oil and close the cover.
      - Hover for ten seconds before you take passengers.

  - name: Propeller plane
    cost: 8400
    parts:
      - 1 propeller
      - 4 spark plugs
      - 2 aluminium sheets
    steps:
      - Taxi into a hangar and switch off the engine.
      - Patch the wings with the aluminium sheets.
      - Change the spark plugs and fit the new propeller.
      - Run the engine at idle and check the flaps.

  - name: Private jet
    cost: 46000
    parts:
      - 1 set of turbine blades
      - 1 hydraulic pump
      - 3 tyres
    steps:
      - Have the jet towed to the large hangar.
      - Drain the fuel and let the engines cool.
      - Replace the turbine blades and the hydraulic pump.
      - Jack up the landing gear and change the tyres.
      - Refuel and ask the tower for a test run.

water:
  - name: Dinghy
    cost: 950
    parts:
      - 2 rubber patches
      - 1 spark plug
    steps:
      - Pull the dinghy onto the beach.
      - Dry the tubes and glue a patch over each leak.
      - Change the outboard's spark plug and pump up the tubes.

  - name: Speedboat
    cost: 5200
    parts:
      - 1 propeller
      - 1 fibreglass kit
      - 1 fuel filter
    steps:
      - Moor at the boatyard and switch off the engine.
      - Lift the boat with the crane.
      - Seal the cracks in the hull with the fibreglass kit.
      - Replace the propeller and the fuel filter.
      - Lower the boat and check the bilge for water.

  - name: Fishing boat
    cost: 7800
    parts:
      - 1 bilge pump
      - 3 steel plates
      - 1 winch cable
    steps:
      - Unload the catch and enter the dry dock.
      - Weld the steel plates over the damaged hull.
      - Fit the new bilge pump and thread the winch cable.
      - Flood the dock and run the engine for a minute.
