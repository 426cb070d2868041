fx_version 'cerulean'
game 'gta5'

description 'Links a player to their account in the community app, by a one-time code'

server_only 'yes'
server_script 'server.js'
