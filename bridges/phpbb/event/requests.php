<?php

namespace rpgcommunity\bridge\event;

use rpgcommunity\bridge\board\board;
use rpgcommunity\bridge\protocol\server;
use Symfony\Component\EventDispatcher\EventSubscriberInterface;

/** Answers before phpBB starts a session, so a call adds no guest and never gets a page of HTML. */
class requests implements EventSubscriberInterface
{
	/** @var \phpbb\request\request_interface */
	private $request;

	/** @var board */
	private $board;

	public function __construct(\phpbb\request\request_interface $request, board $board)
	{
		$this->request = $request;
		$this->board = $board;
	}

	public static function getSubscribedEvents()
	{
		// Last, so that other extensions have set themselves up.
		return ['core.common' => ['answer', -1000]];
	}

	public function answer(): void
	{
		$signature = $this->request->header('X-Bridge-Signature');
		if ($signature === '')
		{
			return;
		}
		(new server($this->board))->serve($this->request->header('X-Bridge-Time'), $this->request->header('X-Bridge-Nonce'), $signature);
		garbage_collection();
		exit_handler();
	}
}
